/** Bad input, a clash with what is stored, or more than a stated limit. */
export type RefusalKind = 'invalid' | 'conflict' | 'too_large';

/** Messages by the dotted path of the input at fault, such as `units.3.label`. */
export type FieldMessages = Record<string, string>;

/** A rule said no. The message is fit to show, in a form and in an API reply alike. */
export class Refusal extends Error {
  constructor(
    readonly kind: RefusalKind,
    readonly code: string,
    message: string,
    readonly fields?: FieldMessages
  ) {
    super(message);
  }
}

export function invalid(field: string, message: string): Refusal {
  return invalidFields({ [field]: message });
}

export function invalidFields(fields: FieldMessages): Refusal {
  return new Refusal('invalid', 'invalid', Object.values(fields)[0] ?? '', fields);
}

export function conflict(code: string, message: string, field?: string): Refusal {
  return new Refusal('conflict', code, message, field ? { [field]: message } : undefined);
}

/** Runs a check on one item of a batch, so that its refusal points at that item. */
export function within<Result>(path: string, check: () => Result): Result {
  try {
    return check();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const fields = error.fields
      ? Object.fromEntries(
          Object.entries(error.fields).map(([field, message]) => [`${path}.${field}`, message])
        )
      : { [path]: error.message };
    throw new Refusal(error.kind, error.code, error.message, fields);
  }
}

/** For previews, where a refusal is something to draw and not a failure. */
export function attempt<Result>(work: () => Result): Result | Refusal {
  try {
    return work();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
