import { once } from 'node:events';
import { createServer } from 'node:net';
import pg from 'pg';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { checkDatabaseServer, createScratchDatabase, ensureDatabase } from './localDatabase.ts';

afterEach(() => vi.unstubAllEnvs());

/** Points DATABASE_URL at a server that answers a client's first message with these bytes. */
const serverAnswering = async (answer) => {
  const server = createServer((socket) => socket.once('data', () => socket.end(answer)));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  vi.stubEnv('DATABASE_URL', `postgres://ana@127.0.0.1:${server.address().port}`);
};

const errorResponse = (code, message) => {
  const fields = Buffer.from(`SFATAL\0C${code}\0M${message}\0\0`);
  return Buffer.concat([Buffer.from('E'), Buffer.of(0, 0, 0, fields.length + 4), fields]);
};

it.each([
  ['is unreachable', ''],
  ['wants the right password for "ana"', errorResponse('28P01', 'la autentificación falló')],
  ['refused "ana": no such role', errorResponse('28000', 'no such role')],
])('says that PostgreSQL %s, and gives a line for .env', async (problem, answer) => {
  await serverAnswering(answer);
  await expect(checkDatabaseServer()).rejects.toThrow(
    new RegExp(`${problem}.*\\.env.*DATABASE_URL=postgres://`, 's'),
  );
});

it('makes a database once, and drops it even while it is in use', async () => {
  const database = await createScratchDatabase();
  const client = new pg.Client(database.url).on('error', () => {});
  await client.connect();
  expect(await ensureDatabase(database.name)).toBe(database.url);
  await database.drop();
  await expect(new pg.Client(database.url).connect()).rejects.toMatchObject({ code: '3D000' });
});
