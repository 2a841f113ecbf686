import { readFile } from 'node:fs/promises';
import { parse } from 'dotenv';
import { expect, it } from 'vitest';
import { listenOptionsFor } from './listenOptions.ts';
import { readSettings, serverSettings } from './settings.ts';

const exampleFile = await readFile(new URL('../../../.env.example', import.meta.url), 'utf8');
const settingsWith = (changes) =>
  readSettings(serverSettings, { ...parse(exampleFile), ...changes });

it.each(Object.keys(serverSettings.shape))('shows %s in .env.example', (name) => {
  expect(exampleFile).toContain(`${name}=`);
});

it('names every missing setting at once, a line for each', () => {
  const names = ['DATABASE_URL', 'PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM', 'PHOTO_DIR'];
  const lines = names.map((name) => `${name} is not set.*`).join('\n');
  expect(() => readSettings(serverSettings, { PHOTO_DIR: ' ' })).toThrow(new RegExp(`^${lines}$`));
});

it.each([
  ['DATABASE_URL', 'mysql://yard:secret@db/outgate'],
  ['DATABASE_URL', 'postgres://yard:secret#1@db/outgate'],
  ['PUBLIC_URL', 'http://yard.example.com'],
  ['PUBLIC_URL', 'https://example.com/yard'],
  ['PUBLIC_URL', 'yard.example.com'],
  ['SMTP_URL', 'yard:secret@mail.example.com'],
  ['MAIL_FROM', 'Outgate'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['PORT', 'https'],
  ['PORT', '70000'],
  ['LOG_LEVEL', 'loud'],
])('refuses %s=%s in one line that gives no secret away', (name, value) => {
  expect(() => settingsWith({ [name]: value })).toThrow(
    new RegExp(`^${name} must (?!.*secret).*$`),
  );
});

it('writes the public address as a browser does', () => {
  expect(settingsWith({ PUBLIC_URL: 'https://Yard.Example.com:443/' }).PUBLIC_URL).toBe(
    'https://yard.example.com',
  );
});

it('keeps plain HTTP on loopback unless told otherwise', async () => {
  const behindProxy = { TLS_CERT_FILE: '', TLS_KEY_FILE: '', TRUST_PROXY: '10.0.0.0/24, ::1' };
  expect(await listenOptionsFor(settingsWith(behindProxy))).toEqual({
    host: '127.0.0.1',
    port: 8080,
  });
});

it('does not fall back on plain HTTP when given half of a certificate', () =>
  expect(
    listenOptionsFor(settingsWith({ TLS_KEY_FILE: '', TRUST_PROXY: '127.0.0.1' })),
  ).rejects.toThrow('must both be set'));
