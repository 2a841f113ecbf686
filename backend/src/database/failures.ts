import pg from 'pg';

/** Whether PostgreSQL refused a write because of the named constraint or unique index. */
export const violates = (error: unknown, constraint: string): boolean =>
  error instanceof pg.DatabaseError && error.constraint === constraint;

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const OUTAGE_STATE = /^(08|53|57)/;
// pg gives no code to the failures that it notices itself.
const LOST_CONNECTION =
  /^Connection terminated|^Query read timeout|when trying to connect$|is not queryable$/;
const NETWORK_CODE = /^E(CONN|HOST|NET|AI_|NOTFOUND|PIPE|TIMEDOUT)/;

/** Whether the database was out of reach, as opposed to refusing what it was asked. */
export const isOutage = (error: NodeJS.ErrnoException): boolean =>
  error instanceof pg.DatabaseError
    ? error.severity === 'FATAL' || OUTAGE_STATE.test(error.code ?? '')
    : error.syscall === 'connect' ||
      NETWORK_CODE.test(error.code ?? '') ||
      LOST_CONNECTION.test(error.message);
