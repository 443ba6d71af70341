/** Keeps a statement of up to 60 values a row under SQLite's limit of 32,766. */
const ROWS_PER_STATEMENT = 500;

export function inBatches<Row>(rows: readonly Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_STATEMENT) }, (_, index) =>
    rows.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT)
  );
}

/** Rows fetched by a list of ids come back in no particular order. */
export function inOrderOf<Row extends { id: string }>(
  asked: readonly { id: string }[],
  rows: readonly Row[]
): Row[] {
  const byId = new Map(rows.map((row) => [row.id, row]));
  return asked.flatMap(({ id }) => byId.get(id) ?? []);
}
