import { hash, randomBytes } from 'node:crypto';
import type { InjectOptions } from 'fastify';
import type { TestServer } from './testServer.ts';

/** One visit to the sign-in pages, as an app and its browser would make it. */
export const signInVisit = (
  { app, anonymous, mailbox }: TestServer,
  email: string,
  { redirect_uri = 'outgate://signed-in', from = {} as InjectOptions } = {},
) => {
  const verifier = randomBytes(32).toString('base64url');
  const link = {
    redirect_uri,
    state: 'a state & more',
    code_challenge: hash('sha256', verifier, 'base64url'),
  };

  const submit = async (url: string, fields: Record<string, string>) => {
    const { statusCode, headers, body } = await app.inject({
      ...from,
      method: 'POST',
      url,
      headers: { ...from.headers, 'content-type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams({ ...link, email, ...fields }).toString(),
    });
    return {
      status: statusCode,
      headers,
      body,
      problem: /role="alert">(.*?)\.?</.exec(body)?.[1],
      grant: headers.location && new URL(headers.location).searchParams.get('grant'),
    };
  };

  const ask = (fields = {}) => submit('/sign-in', fields);
  const enter = (code: string, fields = {}) => submit('/sign-in/code', { code, ...fields });
  const getCode = () => ask().then(() => mailbox.nextCode(email));

  return {
    link,
    verifier,
    ask,
    enter,
    getCode,
    getGrant: async () => (await enter(await getCode())).grant,
    exchange: (grant: unknown, code_verifier = verifier) =>
      anonymous.post('/auth/session', { grant, code_verifier }),
  };
};

/** Six digits that are certainly not this code. */
export const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');
