export const LIMITS = {
  unitsInProperty: 2000,
  propertiesInAccount: 1000,
  jsonBytes: 2 * 1024 * 1024,
  pageSize: 200,
  termsInHistory: 200,
} as const;

/** The most characters that each text field takes. */
export const TEXT_LIMITS = {
  name: 80,
  label: 40,
  address: 200,
  notes: 2000,
  note: 500,
  email: 254,
  phone: 30,
  password: 200,
  search: 80,
} as const;
