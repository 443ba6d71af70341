import * as z from 'zod';
import { pageQuerySchema } from './envelopes';
import { idField } from './fields';

export const FILE_LIMITS = {
  bytes: 10 * 1024 * 1024,
  /** On a unit, and apart from those, on each tenancy. */
  perParent: 30,
  nameLength: 120,
} as const;

/** What every phone and browser can show. Not HEIC, which only some can, nor SVG, which can run. */
export const FILE_TYPES: readonly string[] = [
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/gif',
  'application/pdf',
];

export const FILE_TOO_LARGE = 'This file is over 10 MB. Choose a smaller one.';

const fileParentTypeSchema = z.enum(
  ['unit', 'tenancy', 'rent_log'],
  'Choose unit, tenancy or rent_log.'
);

const fileParentSchema = z.object({ parent_type: fileParentTypeSchema, parent_id: idField });
export type FileParent = z.infer<typeof fileParentSchema>;

export const fileRecordSchema = z.object({
  id: z.string(),
  /** The landlord, whose records it is part of, whoever uploaded it. */
  owner_id: z.string(),
  parent_type: fileParentTypeSchema,
  parent_id: z.string(),
  kind: z.enum(['photo', 'document']),
  name: z.string(),
  object_key: z.string(),
  mime: z.string(),
  size_bytes: z.number(),
  shared_with_tenant: z.boolean(),
  created_at: z.string(),
});
export type FileRecord = z.infer<typeof fileRecordSchema>;

/** The text parts of an upload, which come before its `file` part. */
export const uploadFieldsSchema = fileParentSchema.extend({
  id: idField.optional(),
  shared_with_tenant: z.stringbool('Send true or false.').default(false),
  /** Used in place of the part's own file name, which phones percent-encode. */
  name: z.string().optional(),
});
export type UploadFields = z.infer<typeof uploadFieldsSchema>;

export const fileChangesSchema = z.object({
  shared_with_tenant: z.boolean('Send true or false.'),
});

export const fileQuerySchema = pageQuerySchema.extend(fileParentSchema.shape);
export type FileQuery = z.infer<typeof fileQuerySchema>;
