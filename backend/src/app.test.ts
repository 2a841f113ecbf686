import { DAY, SERVER_TIME_HEADER } from '@outgate/domain';
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { testClient } from '../test/testClient.ts';
import { PUBLIC_URL, START, startTestServer } from '../test/testServer.ts';
import { buildServer } from './app.ts';
import { openPool } from './database/pool.ts';

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => server.clock.set(START));
const center = await server.addCenter();

describe('a session', () => {
  it('names the person and their centers, with the server’s time', async () => {
    const agent = await server.signIn('operations', center);
    const reply = await agent.get('/me');
    expect(reply.data).toEqual({ user: agent.user, centers: [center] });
    expect(Number(reply.headers[SERVER_TIME_HEADER])).toBe(Date.parse(START));
    expect(reply.headers['cache-control']).toBe('no-store');
  });

  it.each([undefined, 'made-up'])('is needed: the token %s gets a 401', async (token) => {
    const reply = await testClient(server.app, token).get('/me');
    expect([reply.status, reply.error.code]).toEqual([401, 'unauthorized']);
  });

  it('is the only one that a cached reply is good for', async () => {
    const agent = await server.signIn('operations', center);
    expect((await agent.get('/board', { center: center.id })).headers.vary).toMatch(
      'authorization',
    );
  });

  it('lasts seven days', async () => {
    const agent = await server.signIn('operations', center);
    server.clock.advance(7 * DAY - 1);
    expect((await agent.get('/me')).status).toBe(200);
    server.clock.advance(1);
    expect((await agent.get('/me')).status).toBe(401);
  });

  it('ends at sign-out, even from a script that declares JSON and sends none', async () => {
    const agent = await server.signIn('operations', center);
    const headers = { 'content-type': 'application/json' };
    expect((await agent.call('DELETE', '/auth/session', { headers })).status).toBe(200);
    expect((await agent.get('/me')).status).toBe(401);
  });
});

describe('a failure', () => {
  it.each(['/api/v1/nothing', '/api/v2/me', '/nothing'])('at %s is a 404', async (url) => {
    const reply = await server.app.inject(url);
    expect([reply.statusCode, reply.json().error.code]).toEqual([404, 'not_found']);
  });

  const post = (body, type = 'application/json') =>
    server.anonymous.call('POST', '/auth/session', { body, headers: { 'content-type': type } });

  it('of input names every field, and leads with the first', async () => {
    expect((await post('{"code_verifier": 7}')).error).toEqual({
      code: 'invalid_input',
      message: 'Grant is required',
      fields: { grant: 'Grant is required', code_verifier: 'Code verifier must be text' },
    });
  });

  it.each([
    [422, 'The request body is not valid JSON', '{"grant":', undefined],
    [422, 'The request body must be a JSON object', '[]', undefined],
    [422, 'The request body must be sent as application/json', '<grant/>', 'text/xml'],
    [413, 'A request body can be at most 64 KB', `"${'x'.repeat(65_535)}"`, undefined],
  ])('is a %i: %s', async (status, message, body, type) => {
    expect(await post(body, type)).toMatchObject({ status, error: { message } });
  });

  it('is a 503 while the database is gone, from /health too', async () => {
    const pool = openPool(server.database.url.replace(server.database.name, 'outgate_gone'));
    const app = buildServer({ ...server.deps, pool }, { publicUrl: PUBLIC_URL });
    onTestFinished(() => app.close().then(() => pool.end()));

    expect((await server.app.inject('/health')).statusCode).toBe(200);
    expect((await app.inject('/health')).statusCode).toBe(503);
    expect((await testClient(app, 'any').get('/me')).error.code).toBe('unavailable');
  });
});

it('describes its calls to anyone, with no envelope', async () => {
  const document = (await server.anonymous.get('/openapi.json')).json();
  expect(document.paths['/me'].get.responses).toHaveProperty('200');
  expect(document.paths).not.toHaveProperty('/health');
  expect(document.paths['/photos'].post.requestBody.content).toMatchObject({
    'multipart/form-data': { schema: { required: ['id', 'file'] } },
  });
  expect(document.components.schemas).toHaveProperty('Center');
});

describe('behind a proxy', () => {
  const options = { publicUrl: PUBLIC_URL, trustProxy: '10.0.0.1,127.0.0.1' };
  const app = buildServer(server.deps, options);
  afterAll(() => app.close());

  it.each([
    [200, '10.0.0.1', 'https'],
    [200, '127.0.0.1', undefined],
    [403, '10.0.0.1', 'http'],
    [403, '127.0.0.1', 'http'],
    [403, '10.0.0.2', 'https'],
    [403, '10.0.0.2', undefined],
  ])('answers %i to %s forwarding %s, and tells it its health', async (status, peer, protocol) => {
    const headers = protocol ? { 'x-forwarded-proto': protocol } : {};
    const statusAt = async (url) =>
      (await app.inject({ url, headers, remoteAddress: peer })).statusCode;
    expect(await statusAt('/api/v1/openapi.json')).toBe(status);
    expect(await statusAt('/health')).toBe(200);
  });
});
