import type { Compilable, CompiledQuery, Expression } from 'kysely';
import { LRUCache } from 'lru-cache';
import { isSqlite } from './dialect';
import type { Database } from './tables';

const SHAPES_KEPT = 40;
/** Longer shapes are batches, which differ with every size. */
const LONGEST_SHAPE_KEPT = 1_000;

/** Stands for a text or a number while a query is built, so the builder can't branch on it. */
export type Blank<Type = string> = Expression<Type>;

/** The arguments of a run, with a value in place of each blank. */
type Filled<Blanks> =
  Blanks extends Blank<infer Type>
    ? Type
    : Blanks extends object
      ? { readonly [Key in keyof Blanks]: Filled<Blanks[Key]> }
      : Blanks;

export type BlankRow<Row> = { [Column in keyof Row]: Blank<Exclude<Row[Column], undefined>> };

/** For a part that prepared and plain queries share. */
export type Value<Type = string> = Type | Blank<Type>;

export type Prepared<Blanks, Row> = (db: Database, args: Filled<Blanks>) => Promise<Row[]>;

class Place {
  constructor(readonly index: number) {}
}

/**
 * For a busy query, since building one costs more than running it. It is built once for each shape
 * of its arguments: their keys, flags and nulls, and the lengths of their lists. The builder may
 * branch on those, and must depend on nothing else.
 */
export function prepared<Blanks, Row>(
  build: (db: Database, blanks: Blanks) => Compilable<Row>
): Prepared<Blanks, Row> {
  const byShape = new LRUCache<string, CompiledQuery<Row>, Database>({
    max: SHAPES_KEPT,
    maxEntrySize: LONGEST_SHAPE_KEPT,
    sizeCalculation: (_query, shape) => shape.length,
    memoMethod: (shape, _stale, { context: db }) => {
      const [blanks] = JSON.parse(shape, (_key, part) =>
        typeof part === 'number' ? new Place(part) : part
      );
      return build(db, blanks).compile();
    },
  });
  return async (db, args) => {
    const values: unknown[] = [];
    const shape = JSON.stringify([args, isSqlite(db)], (_key, part) =>
      typeof part === 'string' || typeof part === 'number' ? values.push(part) - 1 : part
    );
    const { sql, query, queryId, parameters } = byShape.memo(shape, { context: db });
    const filled = parameters.map((part) => (part instanceof Place ? values[part.index] : part));
    return (await db.executeQuery<Row>({ sql, query, queryId, parameters: filled })).rows;
  };
}
