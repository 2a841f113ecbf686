import { X509Certificate, hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generate } from 'selfsigned';

const IP_ADDRESS = 7;

/** Makes this run's certificate. Workers start later, and trust it through the environment. */
export const makeCertificate = async (folder: string) => {
  const pems = await generate([{ name: 'commonName', value: 'Outgate tests' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS, ip: '127.0.0.1' }] }],
  });
  process.env.NODE_EXTRA_CA_CERTS = join(folder, 'certificate.pem');
  await writeFile(certificateFile(), pems.cert);
  await writeFile(keyFile(), pems.private);
};

export const certificateFile = () => String(process.env.NODE_EXTRA_CA_CERTS);

export const keyFile = () => join(certificateFile(), '../key.pem');

export const publicKeyDigest = () => {
  const { publicKey } = new X509Certificate(readFileSync(certificateFile()));
  return hash('sha256', publicKey.export({ type: 'spki', format: 'der' }), 'base64');
};
