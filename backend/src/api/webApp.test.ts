import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../../test/testServer.ts';

const SCRIPT = `/_expo/static/js/web/index-${'5e'.repeat(16)}.js`;

// Each file holds its own path.
const webBuild = await mkdtemp(join(tmpdir(), 'outgate-web-'));
for (const path of [
  '/index.html',
  '/index.html.br',
  '/sw.js',
  SCRIPT,
  `${SCRIPT}.br`,
  `${SCRIPT}.gz`,
]) {
  await mkdir(dirname(join(webBuild, path)), { recursive: true });
  await writeFile(join(webBuild, path), path);
}

const server = await startTestServer({ webBuild });
afterAll(() => Promise.all([server.close(), rm(webBuild, { recursive: true })]));

const open = (url, headers = {}) =>
  server.app.inject({ url, headers: { accept: 'text/html', ...headers } });

it.each(['/', '/signed-in?grant=a.b', '/board/', '/trips/42', '/trip/MTY/A.1042'])(
  'serves the app at %s, to be checked on each visit',
  async (url) => {
    expect(await open(url)).toMatchObject({
      statusCode: 200,
      body: '/index.html',
      headers: { 'cache-control': 'no-cache' },
    });
    expect(await open(url, { 'accept-encoding': 'br' })).toMatchObject({
      statusCode: 200,
      body: '/index.html.br',
    });
  },
);

it.each(['/api', '/api/v1/nothing', '/_expo/static/js/web/old.js', '/assets/old', '/favicon.ico'])(
  'does not answer %s with the app',
  async (url) => {
    const reply = await open(url);
    expect([reply.statusCode, reply.json().error.code]).toEqual([404, 'not_found']);
  },
);

it.each([
  '/%00',
  '/%zz',
  '/..%2f..%2fpackage.json',
  '/sign-in/assets/..%2fpages%2fcode.eta',
  `/${'a'.repeat(300)}.js`,
])('refuses the address %s', async (url) => {
  expect((await open(url)).statusCode).toBeOneOf([404, 422]);
});

it.each([
  ['gzip, br', '.br'],
  ['gzip', '.gz'],
  ['identity', ''],
])('serves a hashed file for good to a browser that takes %s', async (encodings, suffix) => {
  const { body, headers } = await open(SCRIPT, { 'accept-encoding': encodings });
  expect(body).toBe(SCRIPT + suffix);
  expect(headers['content-type']).toContain('javascript');
  expect(headers['cache-control']).toContain('immutable');
});

it('has the service worker checked on each visit, so that a release is picked up', async () => {
  const { headers } = await open('/sw.js');
  expect(headers['cache-control']).toBe('no-cache');
  expect((await open('/sw.js', { 'if-none-match': headers.etag })).statusCode).toBe(304);
});

it('keeps browsers to HTTPS, and pages to their own scripts', async () => {
  for (const url of ['/', '/trips/42']) {
    const { headers } = await open(url);
    expect(headers['strict-transport-security']).toBe('max-age=31536000');
    expect(headers['content-security-policy']).toContain(";script-src 'self' 'wasm-unsafe-eval';");
  }
  expect((await open('/api/v1/me')).headers['content-security-policy']).toBe(
    "default-src 'none';base-uri 'none';form-action 'none';frame-ancestors 'none'",
  );
});
