import { KEY_ACCESSES, ROLES } from '@outgate/domain';
import { afterAll, describe, expect, it } from 'vitest';
import { CALLS, routesOf, send } from '../../../test/everyCall.ts';
import { testKey } from '../../../test/testKey.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { testYard } from '../../../test/testTrips.ts';

const OPEN_TO_ANYONE = [
  'GET /health',
  'GET /openapi.json',
  'GET /sign-in',
  'GET /sign-in/assets/*',
  'GET /sign-in/logo.svg',
  'POST /sign-in',
  'POST /sign-in/code',
  'POST /auth/session',
];

const OPEN_TO_BOARD_KEYS = [
  'GET /me',
  'GET /time-zones',
  'GET /board',
  'GET /stream',
  'GET /docks',
  'GET /event-types',
  'GET /thresholds',
  'DELETE /auth/session',
];

const keyMayCall = (access, name, roles) => {
  if (access === 'board') return OPEN_TO_BOARD_KEYS.includes(name);
  if (access === 'read') return name.startsWith('GET ') && roles.includes('traffic');
  return name !== 'DELETE /auth/session' && roles.includes(access);
};

const server = await startTestServer();
afterAll(server.close);
const routes = await routesOf(server.app);
const origin = await server.listen();
const yard = await testYard(server);
const elsewhere = await testYard(server);

it('has no route whose access is left unstated', () => {
  expect([...routes.keys()].sort()).toEqual([...OPEN_TO_ANYONE, ...Object.keys(CALLS)].sort());
});

describe.each(Object.entries(CALLS))('%s', (name, { roles, outsider, prepare }) => {
  const sendAs = async (token?) => send(origin, name, await prepare(yard, server), token);

  it('needs a session', async () => {
    expect(await sendAs()).toMatchObject({
      status: 401,
      json: { error: { code: 'unauthorized' } },
    });
  });

  it(`gives another center’s supervisor a ${outsider}`, async () => {
    const { token } = await server.signIn('supervisor', elsewhere.center);
    const { status, json } = await sendAs(token);
    expect(status).toBe(outsider);
    expect(JSON.stringify(json)).not.toContain(yard.center.id);
  });

  it.each(roles)('serves %s, in the documented shape', async (role) => {
    const { status, json } = await sendAs((await server.signIn(role, yard.center)).token);
    expect(status, JSON.stringify(json)).toBeOneOf([200, 201]);
    const shape = routes.get(name).schema.response[status];
    expect(json && shape.parse(json)).toEqual(json);
  });

  it.each(ROLES.filter((role) => !roles.includes(role)))('refuses %s', async (role) => {
    expect((await sendAs((await server.signIn(role, yard.center)).token)).status).toBe(403);
  });

  describe.each(KEY_ACCESSES)('with a key for %s', (access) => {
    const allowed = keyMayCall(access, name, roles);

    it(allowed ? 'answers in the documented shape' : 'refuses', async () => {
      const { status, json } = await sendAs((await testKey(server, yard, access)).token);
      expect(status, JSON.stringify(json)).toBeOneOf(allowed ? [200, 201] : [403]);
      const shape = routes.get(name).schema.response[status];
      if (allowed) expect(json && shape.parse(json)).toEqual(json);
    });

    it('tells another center’s nothing', async () => {
      const { status, json } = await sendAs((await testKey(server, elsewhere, access)).token);
      expect(status).toBeOneOf(allowed ? [outsider] : [403, 404]);
      expect(JSON.stringify(json)).not.toContain(yard.center.id);
    });
  });
});
