import { RequestFailure } from './failures';

/** The system's codes, SQLite's, then PostgreSQL's. */
const DISK_FULL = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100)$/;
const DATABASE_AWAY =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|SQLITE_BUSY\w*|08...|25P03|53300|57P0.)$/;

/** The PostgreSQL driver gives these no code. */
const CONNECTION_LOST = /^(Connection terminated|timeout exceeded when trying|.* not queryable$)/;

/** Recognises a failure of what the server stands on, after which the same request may succeed. */
export function asOutage({
  code = '',
  message,
}: NodeJS.ErrnoException): RequestFailure | undefined {
  if (DISK_FULL.test(code)) {
    const advice = 'The server’s disk is full. Tell whoever runs it, then try again.';
    return new RequestFailure(507, 'disk_full', advice);
  }
  if (DATABASE_AWAY.test(code) || CONNECTION_LOST.test(message)) {
    const advice = 'The server can’t reach its database. Try again in a moment.';
    return new RequestFailure(503, 'database_unavailable', advice);
  }
  return undefined;
}
