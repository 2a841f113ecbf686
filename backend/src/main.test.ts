import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import { createScratchDatabase, databaseUrl } from '@outgate/dev/localDatabase.ts';
import { startMailbox } from '@outgate/dev/mailbox/mailbox.ts';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { runEntry } from '../test/runEntry.ts';
import { migrate } from './database/migrate.ts';
import { openPool, REQUEST_TIMEOUTS } from './database/pool.ts';
import { inTransaction } from './database/transaction.ts';

const database = await createScratchDatabase();
const mailbox = await startMailbox();
const folder = await mkdtemp(join(tmpdir(), 'outgate-main-'));
afterAll(() => Promise.all([database.drop(), mailbox.close(), rm(folder, { recursive: true })]));

const plainFile = join(folder, 'notes.txt');
await writeFile(plainFile, 'Neither a certificate nor a folder');

const SETTINGS = {
  DATABASE_URL: database.url,
  PUBLIC_URL: 'https://yard.example.com',
  TRUST_PROXY: '127.0.0.1',
  PORT: '0',
  SMTP_URL: mailbox.smtpUrl,
  MAIL_FROM: 'yard@example.com',
  PHOTO_DIR: join(folder, 'photos'),
};

const startServer = async (settings = {}) => {
  const server = runEntry('main', { ...SETTINGS, ...settings });
  const [, origin] = await server.prints(/listening at ([^"]+)/);
  return { ...server, origin };
};

it.each([
  ['PUBLIC_URL is not set', { PUBLIC_URL: '' }],
  ['TLS_CERT_FILE and TLS_KEY_FILE must both be set, or else TRUST_PROXY', { TRUST_PROXY: '' }],
  ['TLS_CERT_FILE cannot be used', { TLS_CERT_FILE: plainFile, TLS_KEY_FILE: plainFile }],
  ['PHOTO_DIR cannot be used', { PHOTO_DIR: plainFile }],
  ['DATABASE_URL cannot be used', { DATABASE_URL: databaseUrl('outgate_gone') }],
  ['HOST and PORT cannot be used', { PORT: new URL(mailbox.smtpUrl).port }],
])('stops with the one line "%s…"', async (line, fault) => {
  const { code, stderr } = await runEntry('main', { ...SETTINGS, ...fault }).ended;
  expect([code, stderr]).toEqual([1, expect.stringMatching(new RegExp(`^${line}.*\n$`))]);
});

it('starts three servers together on an empty database, and one of them migrates it', async () => {
  const empty = await createScratchDatabase();
  onTestFinished(empty.drop);
  const servers = await Promise.all([1, 2, 3].map(() => startServer({ DATABASE_URL: empty.url })));
  for (const { origin, child } of servers) {
    expect((await fetch(`${origin}/health`)).status).toBe(200);
    child.kill('SIGTERM');
  }
  const ends = await Promise.all(servers.map(({ ended }) => ended));
  expect(ends.map(({ code }) => code)).toEqual([0, 0, 0]);
  expect(ends.filter(({ stdout }) => stdout.includes('migrations applied'))).toHaveLength(1);
});

it('lets migrations take as long as they need, but not a request', async () => {
  const pool = openPool(database.url);
  onTestFinished(() => pool.end());
  await migrate(pool);
  const whileLocked = (table, work) =>
    inTransaction(pool, (db) => db.query(`LOCK ${table}`).then(work));

  const { starting } = await whileLocked('migrations', async () => {
    const starting = startServer();
    const waiting = `SELECT FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    await vi.waitUntil(async () => (await pool.query(waiting)).rowCount, 30_000);
    await pause(REQUEST_TIMEOUTS.answer + 500);
    return { starting };
  });
  const { origin } = await starting;

  const headers = { authorization: 'Bearer any' };
  const reply = await whileLocked('sessions', () => fetch(`${origin}/api/v1/me`, { headers }));
  expect(reply.status).toBe(503);
});

it('finishes a request that is under way at SIGTERM, and waits for no idle connection', async () => {
  const { origin, child, prints, ended } = await startServer();
  await once(connect(Number(new URL(origin).port), '127.0.0.1').resume(), 'connect');
  const slow = request(`${origin}/api/v1/auth/session`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(slow, 'continue');

  child.kill('SIGTERM');
  await prints(/finishing requests/);
  child.kill('SIGTERM');
  await expect
    .poll(async () => (await fetch(`${origin}/health`)).status, { timeout: 15_000 })
    .toBe(503);

  const [reply] = await once(slow.end('{"grant": "a", "code_verifier": "b"}'), 'response');
  expect(await json(reply)).toMatchObject({ error: { message: 'Sign-in failed, try again' } });
  expect(await ended).toMatchObject({ code: 0, stdout: expect.not.stringContaining('unfinished') });
});
