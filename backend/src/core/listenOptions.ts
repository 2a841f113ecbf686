import { readFile } from 'node:fs/promises';
import { createSecureContext } from 'node:tls';
import { usingSetting, SettingsProblem, type ServerSettings } from './settings.ts';

const readCertificate = async ({ TLS_CERT_FILE, TLS_KEY_FILE }: ServerSettings) => {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) {
    throw new SettingsProblem(
      'TLS_CERT_FILE and TLS_KEY_FILE must both be set, or else TRUST_PROXY if TLS ends at a proxy',
    );
  }
  const cert = await usingSetting('TLS_CERT_FILE', () => readFile(TLS_CERT_FILE));
  const key = await usingSetting('TLS_KEY_FILE', () => readFile(TLS_KEY_FILE));
  await usingSetting('TLS_CERT_FILE', () => createSecureContext({ cert }));
  await usingSetting('TLS_KEY_FILE', () => createSecureContext({ cert, key }));
  return { cert, key };
};

/** Where and how to listen. Plain HTTP is for a proxy alone, so by default it stays on loopback. */
export const listenOptionsFor = async (settings: ServerSettings) => {
  const { HOST, PORT, PUBLIC_URL, TLS_CERT_FILE, TLS_KEY_FILE, TRUST_PROXY } = settings;
  if (TRUST_PROXY && !TLS_CERT_FILE && !TLS_KEY_FILE) {
    return { host: HOST ?? '127.0.0.1', port: PORT ?? 8080, tls: undefined };
  }
  return {
    host: HOST ?? '0.0.0.0',
    port: PORT ?? Number(new URL(PUBLIC_URL).port || 443),
    tls: await readCertificate(settings),
  };
};
