import pg from 'pg';

/** Whatever runs SQL: the pool, or the one connection of a transaction. */
export type Db = Pick<pg.Pool, 'query'>;

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseInstant = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;

/** Rows come back in the shape of the domain's types, with no mapping step. */
const types = new pg.TypeOverrides();
types.setTypeParser(TIMESTAMPTZ, (text) => parseInstant(text).toISOString());
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);

/** In milliseconds, with 0 for no limit. */
interface Timeouts {
  /** PostgreSQL ends a transaction left idle this long, which frees a paused server's locks. */
  idleTransaction: number;
  /** The wait for a connection, new or from the pool. */
  connection: number;
  /** PostgreSQL cancels a statement that runs, or waits for a lock, this long. */
  statement: number;
  /** The wait for any answer to a statement, since a frozen PostgreSQL cancels nothing. */
  answer: number;
}

/**
 * For serving requests. `idleTransaction` frees a paused server's locks before those who wait on
 * them time out. `connection` plus `answer` is under the app's 15 s timeout, so the app gets a 503.
 */
export const REQUEST_TIMEOUTS: Timeouts = {
  idleTransaction: 5_000,
  connection: 6_000,
  statement: 7_000,
  answer: 8_000,
};

/** For migrations and commands, whose statements may take as long as they need. */
const MAINTENANCE_TIMEOUTS: Timeouts = {
  idleTransaction: 60_000,
  connection: 10_000,
  statement: 0,
  answer: 0,
};

export const openPool = (connectionString: string, timeouts = MAINTENANCE_TIMEOUTS): pg.Pool => {
  const settings = [
    'SET TimeZone = UTC',
    'SET DateStyle = ISO',
    // Compiling a plan takes longer than any of our queries takes to run.
    'SET jit = off',
    `SET idle_in_transaction_session_timeout = ${timeouts.idleTransaction}`,
    `SET statement_timeout = ${timeouts.statement}`,
  ];
  const pool = new pg.Pool({
    connectionString,
    types,
    application_name: 'outgate',
    // Runs on each new connection. PgBouncer refuses these settings as startup parameters.
    verify: (client, done) => client.query(settings.join(';'), done),
    connectionTimeoutMillis: timeouts.connection,
    query_timeout: timeouts.answer,
    // Prepared statements belong to a connection, so keep idle connections for a while.
    idleTimeoutMillis: 300_000,
    // A frozen PostgreSQL never closes its end, which would keep a stopped server's process alive.
    allowExitOnIdle: true,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
  });
  // A lost connection fails its query and leaves the pool. An unhandled error event would crash Node.
  const ignoreError = () => {};
  return pool.on('error', ignoreError).on('connect', (client) => client.on('error', ignoreError));
};
