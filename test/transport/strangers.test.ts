import { Refusal, SERVER_TIME_HEADER } from '@outgate/domain';
import { httpApi } from '@outgate/mobile/src/api/httpApi.ts';
import { Unreachable } from '@outgate/mobile/src/api/Unreachable.ts';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';

/** The app's calls, answered by something that is not Outgate. */
const answeredBy = async (answer) => {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const api = httpApi(`http://127.0.0.1:${server.address().port}`);
  const contacts = [];
  api.observe((contact) => contacts.push(contact));
  return { yard: api.actAs('token'), contacts };
};

const replying = (status, body) => answeredBy((_, reply) => reply.writeHead(status).end(body));

test.each([
  [200, '<html>Accept the terms of our guest Wi-Fi</html>'],
  [401, '<html>Log in to continue</html>'],
  [403, '<html>Blocked</html>'],
  [502, ''],
  [200, 'null'],
  [200, '{"status":"ok"}'],
  [401, '{"error":"login required"}'],
  [401, '{"error":{"code":401,"message":"Proxy login required"}}'],
  [401, '{"error":{"code":"proxy_login","message":"Proxy login required"}}'],
  [403, '{"data":null}'],
])('%i %s counts as unreachable, and ends no session', async (status, body) => {
  const { yard, contacts } = await replying(status, body);
  await expect(yard.me()).rejects.toThrow(Unreachable);
  await expect(yard.gatePass('trip')).rejects.toThrow(Unreachable);
  expect(contacts).toEqual([{ reached: false }, { reached: false }]);
});

test('our own 401 ends the session, on a download too', async () => {
  const error = { code: 'unauthorized', message: 'Sign in again' };
  const { yard, contacts } = await replying(401, JSON.stringify({ error }));
  await expect(yard.gatePass('trip')).rejects.toThrow(Refusal);
  expect(contacts).toEqual([{ reached: true, endedToken: 'token' }]);
});

test.each([
  [401, 'unauthorized'],
  [403, 'forbidden'],
  [409, 'conflict'],
  [422, 'invalid_input'],
  [410, 'invalid_input'],
  [408, 'unavailable'],
  [429, 'too_many_requests'],
  [507, 'unavailable'],
])('a newer server’s %i with a code that the app lacks counts as %s', async (status, code) => {
  const error = { code: 'yard_closed', message: 'The yard is closed', fields: { dock_id: 'Shut' } };
  const { yard, contacts } = await answeredBy((_, reply) =>
    reply.writeHead(status, { [SERVER_TIME_HEADER]: Date.now() }).end(JSON.stringify({ error })),
  );
  await expect(yard.me()).rejects.toMatchObject({ ...error, name: 'Refusal', code });
  expect(contacts).toMatchObject([
    { reached: true, endedToken: status === 401 ? 'token' : undefined },
  ]);
});

test('a PDF that the server is too busy for is asked for again', async () => {
  let tries = 0;
  const error = { code: 'too_many_requests', message: 'Try again shortly' };
  const { yard } = await answeredBy((_, reply) => {
    if (++tries <= 2) reply.writeHead(429).end(JSON.stringify({ error }));
    else {
      reply.writeHead(200, { 'content-disposition': 'attachment; filename="a.pdf"' }).end('%PDF');
    }
  });
  expect(await yard.gatePass('trip')).toMatchObject({ name: 'a.pdf' });
});

test('a PDF that is cut off partway is not passed on', async () => {
  const { yard } = await answeredBy((_, reply) => {
    reply.writeHead(200, { 'content-disposition': 'attachment; filename="a.pdf"' });
    reply.write('%PDF', () => reply.destroy());
  });
  await expect(yard.gatePass('trip')).rejects.toThrow(Unreachable);
});

test('the time is not taken from a reply that a cache may have kept', async () => {
  const { yard, contacts } = await answeredBy(({ url }, reply) => {
    if (url.includes('board')) reply.setHeader('etag', 'W/"1"');
    reply.setHeader(SERVER_TIME_HEADER, 1000).end('{"data":{}}');
  });
  await yard.board('center');
  await yard.me();
  expect(contacts.map(({ clock }) => clock?.serverTime)).toEqual([undefined, 1000]);
});

test('a server that never answers is given up on after 15 seconds', async () => {
  const { yard } = await answeredBy(() => {});
  const askedAt = performance.now();
  const calls = [yard.me(), yard.gatePass('trip')];
  await Promise.all(calls.map((call) => expect(call).rejects.toThrow(Unreachable)));
  expect(performance.now() - askedAt).toBeGreaterThan(14_900);
});
