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

const SESSION_SETTINGS = [
  'TimeZone=UTC',
  'DateStyle=ISO',
  // Compiling a plan takes longer than any of our queries takes to run.
  'jit=off',
  // Frees the locks of a server that vanished from the network in mid-transaction.
  'idle_in_transaction_session_timeout=60s',
];

export const openPool = (connectionString: string): pg.Pool => {
  const pool = new pg.Pool({
    connectionString,
    types,
    application_name: 'outgate',
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
    // Under the app's 15 s, so that it hears a 503 rather than silence.
    connectionTimeoutMillis: 10_000,
    // Prepared statements live in their connection, so keep it through a quiet spell.
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
  });
  // A cut connection fails its own query and leaves the pool. Unheard, it would end the process.
  const survive = () => {};
  return pool.on('error', survive).on('connect', (client) => client.on('error', survive));
};
