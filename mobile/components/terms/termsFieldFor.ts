import { TERMS_FIELDS } from '@landlord-tenant/domain';

/** The server names a unit's rent fields directly, and forms hold them under `terms`. */
export function termsFieldFor(path: string): string {
  const field = TERMS_FIELDS.find((name) => path.split('.').pop() === name);
  return field ? `terms.${field}` : path;
}
