import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startMailbox } from '@outgate/dev/mailbox/mailbox.ts';
import { generate } from 'selfsigned';
import { afterAll, expect, test } from 'vitest';
import { runEntry } from '../../backend/test/runEntry.ts';
import { signInVisit } from '../../backend/test/signInVisit.ts';
import { startTestServer } from '../../backend/test/testServer.ts';

// Reaches this machine by an address that is not loopback's, where Outgate would skip TLS.
const RELAY_HOST = '0.0.0.0';
const IP_ADDRESS = 7;

const yard = await startTestServer();
afterAll(yard.close);
const email = (await yard.signIn('traffic', await yard.addCenter())).user.external_subject;

const pems = await generate([{ name: 'commonName', value: 'Relay' }], {
  keyType: 'ec',
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS, ip: RELAY_HOST }] }],
});
const authorityFile = join(yard.photoFolder, 'relay.pem');
await writeFile(authorityFile, pems.cert);
const relay = await startMailbox({ tls: { key: pems.private, cert: pems.cert } });
afterAll(relay.close);

const askForCode = async (environment = {}) => {
  const { prints } = runEntry('main', {
    ...yard.settings,
    SMTP_URL: relay.smtpUrl.replace('127.0.0.1', RELAY_HOST),
    ...environment,
  });
  const [, origin] = await prints(/listening at ([^"]+)/);
  const body = new URLSearchParams({ ...signInVisit(yard, email).link, email });
  const { status } = await fetch(`${origin}/sign-in`, { method: 'POST', body });
  return { status, prints };
};

test('a code goes encrypted through a relay that takes no password, under the public host name', async () => {
  expect((await askForCode({ NODE_EXTRA_CA_CERTS: authorityFile })).status).toBe(200);
  expect(await relay.nextMail(email)).toMatchObject({
    code: expect.stringMatching(/^\d{6}$/),
    greeting: 'yard.example.com',
    encrypted: true,
  });
});

test('a relay whose certificate is not trusted is not used, and the log says why', async () => {
  const { status, prints } = await askForCode();
  expect(status).toBe(503);
  await prints(/self-signed certificate.*mail server unavailable/);
});
