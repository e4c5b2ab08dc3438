const SQLITE_TROUBLE = /^SQLITE_(FULL|IOERR|BUSY|LOCKED|CANTOPEN|READONLY|NOMEM|PROTOCOL)/;
/** PostgreSQL's classes: connection, sign-in, rollback, resources, locks, shutdown and system. */
const POSTGRES_TROUBLE = /^((08|28|40|53|55|57|58)\w{3}|25006|3D000)$/;
/** `pg` gives these no code. */
const LOST_CONNECTION =
  /^(Connection terminated|timeout exceeded|Client (has encountered|was closed))/;

/** Whether the database, the disk or the network failed, so that the same request may work later. */
export function isOutage(error: unknown): boolean {
  if (error instanceof AggregateError) return error.errors.some(isOutage);
  if (!(error instanceof Error)) return false;
  const { code = '', syscall }: NodeJS.ErrnoException = error;
  return (
    syscall !== undefined ||
    SQLITE_TROUBLE.test(code) ||
    POSTGRES_TROUBLE.test(code) ||
    LOST_CONNECTION.test(error.message) ||
    isOutage(error.cause)
  );
}
