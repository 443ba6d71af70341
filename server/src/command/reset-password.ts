import { createInterface } from 'node:readline';
import { signUpSchema } from '@landlord-tenant/domain';
import { resetPassword } from '../accounts/password-reset';
import { existingSqliteFile, openDatabase } from '../database/open';
import type { Settings } from '../settings';

const credentialsSchema = signUpSchema.pick({ email: true, password: true });

/** Never an argument, which other users of the machine and the shell's history could read. */
async function readPassword(): Promise<string | undefined> {
  const isTyped = process.stdin.isTTY;
  // With no output to echo to, a terminal shows nothing of what is typed.
  const input = createInterface({ input: process.stdin, terminal: isTyped });
  const lines = input[Symbol.asyncIterator]();
  const ask = async (prompt: string): Promise<string | undefined> => {
    if (isTyped) console.error(prompt);
    return (await lines.next()).value;
  };
  try {
    const password = await ask('Type the new password (it is not shown):');
    if (isTyped && password && password !== (await ask('Type it again:'))) {
      throw new Error('The two passwords differ. Nothing was changed.');
    }
    return password;
  } finally {
    input.close();
  }
}

export async function runPasswordReset(settings: Settings, email: string): Promise<void> {
  if (!settings.databaseUrl) existingSqliteFile(settings.dataDir);
  const { data, error } = credentialsSchema.safeParse({ email, password: await readPassword() });
  if (error) throw new Error(error.issues.map(({ message }) => message).join('\n'));
  const db = await openDatabase(settings);
  await resetPassword(db, data.email, data.password).finally(() => db.destroy());
  console.log(`${data.email} has a new password, and is signed out everywhere.`);
}
