import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import envPaths from 'env-paths';
import * as z from 'zod';

export interface Certificate {
  cert: Buffer;
  key: Buffer;
}

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  /** Unset: SQLite, in the data folder. */
  databaseUrl?: string;
  /** Unset: plain HTTP. */
  certificate?: Certificate;
  /** Addresses and ranges whose X-Forwarded-For is believed. Unset: no one's is. */
  trustedProxies?: string[];
}

const PORT_RULE = 'must be a whole number from 0 to 65535';
const PROXY_RULE = 'must list the addresses of your proxies, such as 127.0.0.1,10.0.0.0/8';

const proxyAddress = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  .refine((range) => !range.endsWith('/0'));

const fileContents = z.string().transform((path, context) => {
  try {
    return readFileSync(path);
  } catch (error) {
    context.addIssue(`can't be read: ${(error as Error).message}`);
    return z.NEVER;
  }
});

const environmentSchema = z.object({
  PORT: z
    .string()
    .regex(/^\d+$/, PORT_RULE)
    .transform(Number)
    .pipe(z.number().max(65_535, PORT_RULE))
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(envPaths('landlord-tenant', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://, or be unset to use SQLite')
    .optional(),
  TLS_CERT_FILE: fileContents.optional(),
  TLS_KEY_FILE: fileContents.optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.trim().split(/[\s,]+/))
    .refine((list) => list.every((entry) => proxyAddress.safeParse(entry).success), PROXY_RULE)
    .optional(),
});

/** For a failure whose likeliest cause is a setting. */
export function badSetting(name: string, cause: unknown): Error {
  const { message, code } = cause as NodeJS.ErrnoException;
  return new Error(`Check ${name}: ${message || code}`, { cause });
}

function checkCertificate(cert?: Buffer, key?: Buffer): Certificate | undefined {
  if (!cert && !key) return undefined;
  if (!cert || !key) throw new Error('TLS_CERT_FILE and TLS_KEY_FILE must be set together.');
  try {
    createSecureContext({ cert: cert.toString() || '-', key: key.toString() || '-' });
  } catch (error) {
    throw badSetting('that TLS_CERT_FILE and TLS_KEY_FILE are a matching pair, in PEM', error);
  }
  return { cert, key };
}

/** An empty variable counts as unset. Throws a message that names each bad one. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n')
    );
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    certificate: checkCertificate(data.TLS_CERT_FILE, data.TLS_KEY_FILE),
    trustedProxies: data.TRUSTED_PROXIES,
  };
}
