import { Refusal } from '@landlord-tenant/domain';

/** Runs a rule on a list that is not the request's, and points its refusal back at the request. */
export function repointed<Result>(pathOf: (index: number) => string, rule: () => Result): Result {
  try {
    return rule();
  } catch (error) {
    if (!(error instanceof Refusal) || !error.fields) throw error;
    const fields = Object.entries(error.fields).map(([path, message]) => [
      path.replace(/^units\.(\d+)/, (_, index) => pathOf(Number(index))).replace(/^\./, '') || 'id',
      message,
    ]);
    throw new Refusal(error.kind, error.code, error.message, Object.fromEntries(fields));
  }
}
