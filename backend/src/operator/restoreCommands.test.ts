import { expect, it, onTestFinished } from 'vitest';
import { signInVisit } from '../../test/signInVisit.ts';
import { testKey } from '../../test/testKey.ts';
import { startTestServer } from '../../test/testServer.ts';
import { PLAN, testYard } from '../../test/testTrips.ts';
import { restoreCommands } from './restoreCommands.ts';

const startServer = async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  return { server, afterRestore: () => restoreCommands['after-restore'].prepare([])(server.deps) };
};

it('ends every session, grant and code, and people can sign in again', async () => {
  const { server, afterRestore } = await startServer();
  const { agent } = await testYard(server);
  const visit = signInVisit(server, agent.user.external_subject);
  const [grant, code] = [await visit.getGrant(), await visit.getCode()];

  await afterRestore();
  const replies = [await agent.get('/me'), await visit.exchange(grant), await visit.enter(code)];
  expect(replies.map(({ status }) => status)).toEqual([401, 401, 422]);
  expect((await visit.exchange(await visit.getGrant())).status).toBe(200);
});

it('revokes every key, in the change log', async () => {
  const { server, afterRestore } = await startServer();
  const yard = await testYard(server);
  const keys = [
    await testKey(server, yard, 'read'),
    await testKey(server, await testYard(server), 'board'),
  ];

  expect(await afterRestore()).toContain('Keys revoked: 2');
  for (const key of keys) expect((await key.get('/me')).status).toBe(401);
  const supervisor = await server.signIn('supervisor', yard.center);
  const { data } = await supervisor.get('/admin-log', { center: yard.center.id });
  expect(data.items[0]).toMatchObject({
    subject_name: 'key Night import',
    made_by_name: null,
    after: { active: false },
  });
});

it('tells a reader of changes to start again', async () => {
  const { server, afterRestore } = await startServer();
  const { center, addTrip } = await testYard(server);
  await addTrip();
  const changes = async (cursor = '') =>
    (await server.signIn('traffic', center)).get('/changes', { center: center.id, cursor });
  const { cursor } = (await changes()).data;

  await afterRestore();
  expect((await changes(cursor)).error).toEqual({
    code: 'conflict',
    message: expect.stringContaining('Start again with no cursor'),
  });
  const { data } = await changes();
  expect(data.items).toHaveLength(1);
  expect((await changes(data.cursor)).data.items).toEqual([]);
});

it('moves trip codes on, also for a center that the backup had no trip of, or lacked', async () => {
  const { server, afterRestore } = await startServer();
  const busy = await testYard(server, { code: 'MTY' });
  expect((await busy.addTrip()).code).toBe('MTY-1001');
  const idle = await server.addCenter({ code: 'GDL' });
  const nextCodeAt = async (center) => {
    const traffic = await server.signIn('traffic', center);
    const reply = await traffic.post('/trips', { ...PLAN, center_id: center.id });
    return reply.data.trip.code;
  };

  await afterRestore();
  const centers = [busy.center, idle, await server.addCenter({ code: 'TIJ' })];
  expect(await Promise.all(centers.map(nextCodeAt))).toEqual([
    'MTY-11002',
    'GDL-11001',
    'TIJ-11001',
  ]);
  await afterRestore();
  expect(await nextCodeAt(busy.center)).toBe('MTY-21003');
});

it('confirms no ETag of Board from before, after each restore', async () => {
  const { server, afterRestore } = await startServer();
  const { center, addTrip } = await testYard(server);
  await addTrip();
  const board = async (etag = '') => {
    const agent = await server.signIn('operations', center);
    return agent.call('GET', `/board?center=${center.id}`, { headers: { 'if-none-match': etag } });
  };

  for (let restores = 0; restores < 2; restores++) {
    const { etag } = (await board()).headers;
    expect((await board(etag)).status).toBe(304);
    await afterRestore();
    expect((await board(etag)).status).toBe(200);
  }
});
