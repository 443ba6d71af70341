import type { Readable } from 'node:stream';
import {
  FILE_LIMITS,
  FILE_TOO_LARGE,
  invalid,
  Refusal,
  uploadFieldsSchema,
  type UploadFields,
} from '@landlord-tenant/domain';
import type { FastifyRequest } from 'fastify';
import { invalidInput } from '../http/validation';
import { RequestFailure } from '../http/failures';

export const MULTIPART_LIMITS = {
  fileSize: FILE_LIMITS.bytes,
  files: 1,
  fields: 10,
  fieldSize: 1024,
};

/** More than the boundaries, headers and fields around a file can come to. */
const ENVELOPE_BYTES = 64 * 1024;
const LARGEST_REQUEST_BYTES = FILE_LIMITS.bytes + ENVELOPE_BYTES;

export interface Upload {
  fields: UploadFields;
  fileName: string;
  /** Throws a refusal in place of ending early. */
  bytes: AsyncIterable<Buffer>;
}

const fileTooLarge = (): Refusal => new Refusal('too_large', 'too_large', FILE_TOO_LARGE);

const brokenUpload = (): Refusal =>
  invalid('file', 'The upload was cut short or malformed. Send it again.');

/** The parser ends a stream quietly at the size limit, and when a request breaks off. */
async function* wholeFile(file: Readable & { truncated: boolean }): AsyncGenerator<Buffer> {
  file.once('limit', () => file.destroy());
  try {
    if (!file.truncated) yield* file;
  } catch {
    throw file.truncated ? fileTooLarge() : brokenUpload();
  }
  if (file.truncated) throw fileTooLarge();
  if (!file.readableEnded) throw brokenUpload();
}

/** The parser limits the file, but would skip without end through whatever comes before it. */
function refusalOnceOversized(body: Readable): Promise<never> {
  let received = 0;
  return new Promise((_resolve, reject) => {
    body.on('data', ({ length }: Buffer) => {
      received += length;
      if (received > LARGEST_REQUEST_BYTES) reject(fileTooLarge());
    });
  });
}

async function readUpload(request: FastifyRequest): Promise<Upload> {
  if (!request.isMultipart()) {
    throw new RequestFailure(415, 'wrong_type', 'Send the file as multipart/form-data.');
  }
  if (Number(request.headers['content-length']) > LARGEST_REQUEST_BYTES) throw fileTooLarge();
  const part = await Promise.race([
    request.file().catch(() => Promise.reject(brokenUpload())),
    refusalOnceOversized(request.raw),
  ]);
  if (!part) throw invalid('file', 'Choose a file to add.');
  const texts = Object.entries(part.fields).map(([name, field]) => [
    name,
    field && 'value' in field ? field.value : null,
  ]);
  const { data, error } = uploadFieldsSchema.safeParse(Object.fromEntries(texts));
  if (error) throw invalidInput(error.issues);
  return { fields: data, fileName: data.name ?? part.filename ?? '', bytes: wholeFile(part.file) };
}

/** Hands over the fields and the file's stream, so that an upload is never held in memory. */
export async function receiveUpload<Result>(
  request: FastifyRequest,
  work: (upload: Upload) => Promise<Result>
): Promise<Result> {
  try {
    return await work(await readUpload(request));
  } finally {
    // Phones read no reply until they have sent everything, so what is left is taken and dropped.
    request.raw.unpipe().resume();
  }
}
