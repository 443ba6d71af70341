import { conflict, type Refusal } from '@landlord-tenant/domain';

/** A request turned down for a reason outside the domain's rules, with a message fit to show. */
export class RequestFailure extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>
  ) {
    super(message);
  }
}

/** The one answer for what is missing and for what is someone else's. */
export const notFound = (subject: string): RequestFailure =>
  new RequestFailure(404, 'not_found', `This ${subject} was not found. It may have been deleted.`);

export const forbidden = (message: string): RequestFailure =>
  new RequestFailure(403, 'forbidden', message);

export const idTaken = (field = 'id'): Refusal =>
  conflict('id_taken', 'This id belongs to another record. Send a new one.', field);

/** The row of a query that finds one at most. */
export function found<Row>([row]: readonly Row[], subject: string): Row {
  if (!row) throw notFound(subject);
  return row;
}
