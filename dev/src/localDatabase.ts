import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { config as loadEnvFile } from 'dotenv';
import pg from 'pg';

/** PostgreSQL cannot be used as it is set up. The message says why, and what to do. */
export class DatabaseSetupProblem extends Error {
  constructor(problem: string, advice: string) {
    const line = 'DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/outgate_dev';
    super(`${problem}\n${advice} in a file named .env, beside package.json:\n\n  ${line}\n`);
    // The problem is in the machine's setup, so a stack trace would only hide the message.
    this.stack = this.message;
  }
}

/** DATABASE_URL from the environment or .env, else the local server as the OS user. */
const configuredUrl = (): URL => {
  // Only this setting is taken: the rest of .env describes a production server.
  const envFile: Record<string, string> = {};
  loadEnvFile({ path: new URL('../../.env', import.meta.url), processEnv: envFile, quiet: true });
  const url = URL.parse(
    process.env.DATABASE_URL || envFile.DATABASE_URL || 'postgres://localhost:5432',
  );
  if (!url?.protocol.startsWith('postgres')) {
    throw new DatabaseSetupProblem('DATABASE_URL is not a postgres:// address.', 'Correct it');
  }
  url.username ||= userInfo().username;
  if (url.pathname.length <= 1) url.pathname = '/outgate_dev';
  return url;
};

/** The address of the named database on the configured server. */
export const databaseUrl = (name: string): string =>
  Object.assign(configuredUrl(), { pathname: `/${name}` }).href;

const configuredName = () => decodeURIComponent(configuredUrl().pathname.slice(1));

const explain = (
  error: NodeJS.ErrnoException,
  { host, port, user }: pg.Client,
): DatabaseSetupProblem => {
  const server = `PostgreSQL at ${host}:${port}`;
  const advice = 'Name a role that may create databases, and its password,';
  // The server refuses a wrong password with a code, and pg itself notices a missing one.
  if (error.code === '28P01' || /password/i.test(error.message)) {
    return new DatabaseSetupProblem(`${server} wants the right password for "${user}".`, advice);
  }
  if (error instanceof pg.DatabaseError) {
    return new DatabaseSetupProblem(`${server} refused "${user}": ${error.message}.`, advice);
  }
  return new DatabaseSetupProblem(`${server} is unreachable.`, 'Start it, or give its address');
};

/** Works from the maintenance database, since ours may not exist yet. */
const onServer = async <Result>(work: (client: pg.Client) => Promise<Result>): Promise<Result> => {
  const connectionString = databaseUrl('postgres');
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 20_000 });
  try {
    await client.connect().catch((error: Error) => Promise.reject(explain(error, client)));
    return await work(client);
  } finally {
    await client.end();
  }
};

const requireRightToCreate = async (client: pg.Client) => {
  const { rowCount } = await client.query(
    'SELECT FROM pg_roles WHERE rolname = current_user AND (rolcreatedb OR rolsuper)',
  );
  if (rowCount) return;
  const role = pg.escapeIdentifier(client.user ?? '');
  throw new DatabaseSetupProblem(
    `PostgreSQL won't let ${role} create databases.`,
    `Have an administrator run ALTER ROLE ${role} CREATEDB, or name another role`,
  );
};

/** Throws a DatabaseSetupProblem unless databases can be made. Run it once, before a suite. */
export const checkDatabaseServer = (): Promise<void> => onServer(requireRightToCreate);

/** Makes the database if it is missing, and gives its address. By default, the configured one. */
export const ensureDatabase = (name = configuredName()): Promise<string> =>
  onServer(async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (!rowCount) {
      await requireRightToCreate(client);
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    }
    return databaseUrl(name);
  });

export const dropDatabase = (name: string): Promise<void> =>
  onServer(async (client) => {
    await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
  });

export interface ScratchDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

/** An empty database whose name is taken by no other run. */
export const createScratchDatabase = async (purpose = 'test'): Promise<ScratchDatabase> => {
  const name = `outgate_${purpose}_${randomBytes(6).toString('hex')}`;
  return { name, url: await ensureDatabase(name), drop: () => dropDatabase(name) };
};
