import { SqliteIntrospector } from 'kysely';
import type { Database } from './tables';

/** Otherwise it is PostgreSQL. Works on a transaction's handle too. */
export const isSqlite = (db: Database): boolean => db.introspection instanceof SqliteIntrospector;
