import pg from 'pg';

// Connection failure, lack of resources, shutdown or timeout, and a primary that became a replica.
const sqlStatePattern = /^(08|53|57|25006)/;
const networkCodePattern = /^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)/;
// node-postgres gives its own errors no code.
const driverMessagePattern =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout)|not queryable$/;

/** Whether `error` means that the database is unreachable or too busy, so that a retry may work. */
export function isDatabaseUnavailableError(error: unknown): error is Error {
  if (error instanceof pg.DatabaseError) {
    return error.severity === 'FATAL' || sqlStatePattern.test(error.code ?? '');
  }
  if (!(error instanceof Error)) return false;
  const { code = '', syscall } = error as NodeJS.ErrnoException;
  return (
    syscall === 'connect' ||
    networkCodePattern.test(code) ||
    driverMessagePattern.test(error.message)
  );
}
