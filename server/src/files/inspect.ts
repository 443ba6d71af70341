import { FILE_LIMITS, FILE_TYPES, tidy } from '@landlord-tenant/domain';
import { fileTypeFromFile } from 'file-type';
import type { FileRow } from '../database/tables';
import { RequestFailure } from '../http/failures';

const ACCEPTED = 'Only images (JPEG, PNG, WebP, GIF) and PDFs can be added.';
const HEIC_ADVICE =
  'This is a HEIC photo, which many phones and browsers can’t show. Add it as a JPEG.';

/** Control characters, halves of surrogate pairs, path separators and text-direction overrides. */
const UNFIT_FOR_A_NAME = /[\p{Cc}\p{Cs}/\\\u202a-\u202e\u2066-\u2069]/gu;

/** The name ends as its bytes say, so that a saved copy never opens as a page or a program. */
function displayName(given: string, extension: string): string {
  const name = tidy(given.replace(UNFIT_FOR_A_NAME, ' '));
  const [, stem = name, ending = `.${extension}`] =
    new RegExp(`^(.*)(\\.${extension.replace('jpg', 'jpe?g')})$`, 'i').exec(name) ?? [];
  return ([...stem].slice(0, FILE_LIMITS.nameLength - ending.length).join('') || 'File') + ending;
}

/** Judges a stored upload by its bytes, whatever its sender called it. */
export async function inspectUpload(
  path: string,
  givenName: string
): Promise<Pick<FileRow, 'kind' | 'mime' | 'name'>> {
  const type = await fileTypeFromFile(path);
  const { mime, ext } = type?.ext === 'apng' ? { mime: 'image/png', ext: 'png' } : (type ?? {});
  if (!mime || !ext || !FILE_TYPES.includes(mime)) {
    throw new RequestFailure(415, 'wrong_type', ext === 'heic' ? HEIC_ADVICE : ACCEPTED);
  }
  return {
    mime,
    kind: mime.startsWith('image/') ? 'photo' : 'document',
    name: displayName(givenName, ext),
  };
}
