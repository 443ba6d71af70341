import * as z from 'zod';
import { TEXT_LIMITS } from '../limits';
import { isTimeZone } from '../time-zones';
import { emailField, optionalPhoneField, requiredLine } from './fields';

export const roleSchema = z.enum(['landlord', 'tenant'], 'Choose landlord or tenant.');
export type Role = z.infer<typeof roleSchema>;

export const profileSchema = z.object({
  id: z.string(),
  email: z.string(),
  display_name: z.string(),
  phone: z.string().nullable(),
  /** Null until the first choice. */
  active_role: roleSchema.nullable(),
  push_token: z.string().nullable(),
  time_zone: z.string(),
  notifications_enabled: z.boolean(),
  /** The currency of the landlord's latest unit. */
  default_currency: z.string().nullable(),
  created_at: z.string(),
});
export type Profile = z.infer<typeof profileSchema>;

export const sessionSchema = z.object({ token: z.string(), profile: profileSchema });
export type Session = z.infer<typeof sessionSchema>;

const passwordField = z
  .string('Enter your password.')
  .max(TEXT_LIMITS.password, `Use at most ${TEXT_LIMITS.password} characters.`)
  // Keyboards compose accented letters in different ways.
  .normalize('NFC');

const newPasswordField = passwordField.min(8, 'Use at least 8 characters.');

const displayNameField = requiredLine(TEXT_LIMITS.name, 'Enter your name.');
const timeZoneField = z.string().max(64).refine(isTimeZone, 'Use a zone like Asia/Kathmandu.');

export const signInSchema = z.object({
  email: emailField,
  password: passwordField.min(1, 'Enter your password.'),
});
export type SignInInput = z.input<typeof signInSchema>;

export const signUpSchema = z.object({
  email: emailField,
  password: newPasswordField,
  display_name: displayNameField,
  phone: optionalPhoneField,
  time_zone: timeZoneField.optional(),
});
export type SignUpInput = z.input<typeof signUpSchema>;

export const profileChangesSchema = z
  .object({
    display_name: displayNameField,
    phone: optionalPhoneField,
    active_role: roleSchema,
    push_token: requiredLine(TEXT_LIMITS.note, 'Send a token or null.').nullable(),
    time_zone: timeZoneField,
    notifications_enabled: z.boolean(),
  })
  .partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

/** What deleting the account takes along, the Deleted list included. */
export const accountSummarySchema = z.object({
  property_count: z.number(),
  unit_count: z.number(),
  tenancy_count: z.number(),
  log_count: z.number(),
  invoice_count: z.number(),
  file_count: z.number(),
  /** Tenancies that the account rents. These are unlinked, and stay with their landlords. */
  linked_count: z.number(),
});
export type AccountSummary = z.infer<typeof accountSummarySchema>;
