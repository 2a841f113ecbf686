import { DAY, MINUTE } from '@outgate/domain';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { signInVisit } from '../../../test/signInVisit.ts';
import { testKey } from '../../../test/testKey.ts';
import { START, startTestServer } from '../../../test/testServer.ts';
import { openStream } from '../../../test/testStream.ts';
import { testYard } from '../../../test/testTrips.ts';
import { OPERATOR } from '../../services/admin/adminChange.ts';
import { editCenter } from '../../services/admin/centers.ts';

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => server.clock.set(START));
const origin = await server.listen();

it('stores no token', async () => {
  const { token } = await testKey(server, await testYard(server), 'read');
  const { rows } = await server.pool.query(
    'SELECT k::text FROM api_keys k UNION ALL SELECT l::text FROM admin_log l',
  );
  expect(token).toMatch(/^outgate_key_[\w-]{43}$/);
  expect(JSON.stringify(rows)).not.toContain(token.slice(-43));
  expect(JSON.stringify(rows)).not.toContain(Buffer.from(token).toString('hex'));
});

it('notes a use once a minute, without waiting for the key’s row', async () => {
  const yard = await testYard(server);
  const reader = await testKey(server, yard, 'read');
  const lastUseAfter = async (ms) => {
    server.clock.advance(ms);
    expect((await reader.get('/me')).status).toBe(200);
    const { data } = await yard.supervisor.get('/keys', { center: yard.center.id });
    return data.items[0].last_used_at;
  };
  expect(await lastUseAfter(0)).toBe(START);
  expect(await lastUseAfter(MINUTE - 1)).toBe(START);

  const paused = await server.pool.connect();
  await paused.query('BEGIN; SELECT FROM api_keys FOR NO KEY UPDATE');
  expect(await lastUseAfter(1)).toBe(START);
  await paused.query('ROLLBACK').finally(() => paused.release());
  expect(await lastUseAfter(0)).toBe('2027-01-07T18:01:00.000Z');
});

it('outlasts the sessions of the person who made it', async () => {
  const yard = await testYard(server);
  const reader = await testKey(server, yard, 'read');
  await yard.supervisor.delete(`/users/${yard.supervisor.user.id}/sessions`);
  server.clock.advance(8 * DAY);
  expect((await reader.get('/me')).status).toBe(200);
});

it.each([
  ['it is revoked', 401, ({ supervisor }, key) => supervisor.delete(`/keys/${key.id}`)],
  [
    'its center is deactivated',
    403,
    ({ center }) => editCenter(server.deps, OPERATOR, center.id, { active: false }),
  ],
])('ends a key’s open streams at once when %s', async (_when, status, end) => {
  const yard = await testYard(server);
  const wall = await testKey(server, yard, 'board');
  const stream = await openStream(origin, wall, yard.center.id);
  await stream.next();

  await end(yard, wall.key);
  expect(await stream.rest()).toEqual(['end']);
  expect((await wall.get('/board', { center: yard.center.id })).status).toBe(status);
});

it('cannot be exchanged for a session', async () => {
  const yard = await testYard(server);
  const { token } = await testKey(server, yard, 'traffic');
  const visit = signInVisit(server, yard.traffic.user.external_subject);
  await visit.getCode();
  expect((await visit.enter(token)).status).toBe(422);
  expect((await visit.exchange(token)).status).toBe(401);
});
