import * as z from 'zod';
import { TEXT_LIMITS } from '../limits';
import { asciiDigits } from '../text';
import { idField, requiredLine } from './fields';
import { tenancyDetailSchema } from './tenancies';

export const INVITE_CODE = {
  length: 8,
  validDays: 7,
  /** Without the look-alikes 0, O, 1, I and L. */
  alphabet: '23456789ABCDEFGHJKMNPQRSTUVWXYZ',
} as const;

export const inviteSchema = z.object({
  code: z.string(),
  tenancy_id: z.string(),
  unit_id: z.string(),
  expires_at: z.string(),
});
export type Invite = z.infer<typeof inviteSchema>;

export const inviteQuerySchema = z.object({ tenancy_id: idField });

export const newInviteSchema = inviteQuerySchema.extend({ id: idField.optional() });
export type NewInvite = z.infer<typeof newInviteSchema>;

/** Case, spaces and hyphens don't matter. */
export const typedCodeSchema = z.object({
  code: requiredLine(TEXT_LIMITS.label, 'Enter the code that your landlord gave you.').overwrite(
    (typed) =>
      asciiDigits(typed)
        .replace(/[\s\u00ad\u200e\u200f\u2010-\u2015\u2212-]/g, '')
        .toUpperCase()
  ),
});

export const invitePreviewSchema = tenancyDetailSchema.pick({
  unit_name: true,
  unit_label: true,
  unit_type: true,
  property_name: true,
  landlord_name: true,
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;
