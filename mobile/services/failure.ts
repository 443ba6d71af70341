import { Refusal, type FieldMessages } from '@landlord-tenant/domain';

/** Why something could not be done, in words fit to show. */
export class Failure extends Error {
  constructor(
    readonly code: string,
    message: string,
    /** The HTTP status, if the server answered. */
    readonly status?: number,
    readonly fields?: FieldMessages
  ) {
    super(message);
  }

  /** Whether the same request may succeed later. */
  get transient(): boolean {
    return this.code === 'unreachable' || this.code === 'server_trouble';
  }

  /** Whether the record is gone, or no longer this account's to see. */
  get withheld(): boolean {
    return !this.transient && (this.status === 403 || this.status === 404);
  }
}

/** Gives the server's refusals, the domain's and unforeseen errors one shape. */
export function describeFailure(error: unknown): Failure {
  if (error instanceof Failure) return error;
  if (error instanceof Refusal)
    return new Failure(error.code, error.message, undefined, error.fields);
  return new Failure('unexpected', 'Something went wrong. Try again.');
}
