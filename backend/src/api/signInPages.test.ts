import { DAY, HOUR, MINUTE } from '@outgate/domain';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { otherThan, signInVisit } from '../../test/signInVisit.ts';
import { testClient } from '../../test/testClient.ts';
import { PUBLIC_URL, startTestServer } from '../../test/testServer.ts';
import { clearExpired } from '../services/housekeeping.ts';

const EXPO_GO = 'exp://127.0.0.1:8081/--/signed-in';
const SPENT = 'This code can no longer be used. Ask for a new one';

const logLines = [];
const server = await startTestServer({
  returnAddresses: [EXPO_GO],
  logger: { level: 'trace', stream: { write: (line) => logLines.push(line) } },
});
afterAll(server.close);
const center = await server.addCenter();
const supervisor = await server.signIn('supervisor', center);

const newPerson = async (redirect_uri?) => {
  const { user } = await server.signIn('operations', center);
  const email = user.external_subject;
  return { user, email, visit: signInVisit(server, email, { redirect_uri }) };
};
const atOnce = (count, action) => Promise.all(Array.from({ length: count }, () => action()));
const mailsTo = (address) => server.mailbox.mails.filter(({ to }) => to === address);

describe('signing in', () => {
  it.each(['outgate://signed-in', `${PUBLIC_URL}/signed-in`, EXPO_GO])(
    'returns to %s with a grant for a seven-day session, and leaves no cookie',
    async (address) => {
      const { user, visit } = await newPerson(address);
      const { status, headers, grant } = await visit.enter(await visit.getCode());
      expect(status).toBe(303);
      expect(headers.location).toBe(`${address}?grant=${grant}&state=a+state+%26+more`);
      expect(headers).not.toHaveProperty('set-cookie');

      const { data } = await visit.exchange(grant);
      const expires_at = new Date(+server.clock.now() + 7 * DAY).toISOString();
      expect(data).toEqual({ token: expect.any(String), expires_at, user, centers: [center] });
      expect((await testClient(server.app, data.token).get('/me')).data.user).toEqual(user);
    },
  );

  it('lets the browser follow the form back to each app', async () => {
    const { visit } = await newPerson();
    const page = await server.app.inject({ url: '/sign-in', query: visit.link });
    expect(page.headers['content-security-policy']).toContain(
      `form-action 'self' outgate: ${PUBLIC_URL} exp:;`,
    );
    expect(page.headers).not.toHaveProperty('cross-origin-opener-policy');
  });

  it('opens again at the code that the attempt is waiting for, until that expires', async () => {
    const { email, visit } = await newPerson();
    const open = async (query) => (await server.app.inject({ url: '/sign-in', query })).body;
    await visit.getCode();
    server.clock.advance(4 * MINUTE);

    const page = await open(visit.link);
    expect(page).toContain(`name="email" value="${email}"`);
    expect(page).toContain('role="timer">6 min');
    const [, changeEmail] = /href="\/sign-in\?(.*)">Change email/.exec(page);
    expect(await open(changeEmail.replaceAll('&amp;', '&'))).toContain('Work email');
    expect(await open(signInVisit(server, email).link)).toContain('Work email');

    server.clock.advance(6 * MINUTE);
    expect(await open(visit.link)).toContain('Work email');
  });

  it('takes an address in any case, and a code with spaces', async () => {
    const { email, visit } = await newPerson();
    await visit.ask({ email: ` ${email.toUpperCase()} ` });
    const code = await server.mailbox.nextCode(email);
    expect((await visit.enter(` ${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(303);
  });

  it('keeps a mistyped address on the form, as text', async () => {
    const page = await signInVisit(server, '"><b>ana').ask();
    expect([page.status, page.problem]).toEqual([
      422,
      'Email must be an address, like name@company.com',
    ]);
    expect(page.body).toContain('value="&quot;&gt;&lt;b&gt;ana"');
  });

  it.each([
    { redirect_uri: 'https://elsewhere.example/signed-in' },
    { redirect_uri: `${PUBLIC_URL}.elsewhere.example/signed-in` },
    { redirect_uri: 'outgate://signed-in/further' },
    { code_challenge: 'short' },
    { state: '' },
  ])('refuses the link %o at every step', async (fault) => {
    const { visit } = await newPerson();
    const opened = await server.app.inject({ url: '/sign-in', query: { ...visit.link, ...fault } });
    expect(opened.statusCode).toBe(422);
    const refused = { status: 422, problem: 'This sign-in link is not valid', grant: undefined };
    expect(await visit.ask(fault)).toMatchObject(refused);
    expect(await visit.enter(await visit.getCode(), fault)).toMatchObject(refused);
  });

  it('lets a whole shift in at once from one IP address', async () => {
    const statuses = await atOnce(40, async () => {
      const { visit } = await newPerson();
      return (await visit.exchange(await visit.getGrant())).status;
    });
    expect(statuses).toEqual(Array(40).fill(200));
  });

  it('leaves no code, grant or token in the log or the database', async () => {
    const { visit } = await newPerson();
    const rows = async (table) =>
      JSON.stringify((await server.pool.query(`SELECT t::text FROM ${table} t`)).rows);
    const asHex = (secret) => Buffer.from(secret).toString('hex');

    const code = await visit.getCode();
    let kept = await rows('sign_in_codes');
    const { grant } = await visit.enter(code);
    kept += await rows('sign_in_grants');
    await server.app.inject(`/signed-in?grant=${grant}`);
    const { token } = (await visit.exchange(grant)).data;
    await testClient(server.app, token).get('/me');
    kept += (await rows('sessions')) + logLines.join();

    for (const secret of [grant, token, asHex(code), asHex(grant), asHex(token)]) {
      expect(kept).not.toContain(secret);
    }
    expect(kept.replaceAll(`"pid":${process.pid}`, '')).not.toMatch(new RegExp(`\\b${code}\\b`));
    expect(JSON.parse(logLines.at(-1))).toMatchObject({
      reqId: expect.any(String),
      path: '/api/v1/me',
      status: 200,
    });
  });
});

describe('a stranger or a deactivated person', () => {
  it('sees just what a colleague sees, limits too, and gets no mail', async () => {
    const [colleague, former] = [await newPerson(), await newPerson()];
    await supervisor.patch(`/users/${former.user.id}`, { active: false });

    const pagesFor = async (email, wrongCode = async () => '000000') => {
      const visit = signInVisit(server, email);
      const pages = [await visit.ask()];
      const wrong = await wrongCode();
      for (let i = 0; i < 6; i++) pages.push(await visit.enter(wrong));
      for (let i = 0; i < 10; i++) pages.push(await visit.ask());
      return pages.map(({ status, body }) => [
        status,
        body.replaceAll(email, '').replaceAll(visit.link.code_challenge, ''),
      ]);
    };

    const others = await Promise.all([pagesFor('nobody@example.com'), pagesFor(former.email)]);
    const expected = await pagesFor(colleague.email, () =>
      server.mailbox.nextCode(colleague.email).then(otherThan),
    );
    expect(others).toEqual([expected, expected]);
    expect([...mailsTo('nobody@example.com'), ...mailsTo(former.email)]).toEqual([]);
  });

  it('cannot be told by the wait, since a colleague’s mail is begun only after the page', async () => {
    const steps = [];
    const mailer = { check: async () => {}, send: async () => void steps.push('mail') };
    const watched = await startTestServer({ deps: { mailer } });
    onTestFinished(watched.close);
    watched.app.addHook('onSend', async () => void steps.push('page'));
    const { user } = await watched.signIn('traffic', await watched.addCenter());
    await signInVisit(watched, user.external_subject).ask();
    await expect.poll(() => steps).toEqual(['page', 'mail']);
  });

  it('is told, like everyone, when the mail server is down', async () => {
    const mute = await startTestServer({ logger: false });
    onTestFinished(mute.close);
    const { user } = await mute.signIn('traffic', await mute.addCenter());
    await mute.mailbox.close();
    for (const email of [user.external_subject, 'nobody@example.com']) {
      expect(await signInVisit(mute, email).ask()).toMatchObject({
        status: 503,
        problem: 'Mail cannot be sent right now. Try again in a few minutes',
      });
    }
    expect((await mute.pool.query('SELECT FROM sign_in_codes')).rowCount).toBe(0);
  });
});

describe('a code', () => {
  it('is good once, however many send it together', async () => {
    const { visit } = await newPerson();
    const code = await visit.getCode();
    const pages = await atOnce(8, () => visit.enter(code));
    expect(pages.filter(({ grant }) => grant)).toHaveLength(1);
    expect(pages.filter(({ problem }) => problem === SPENT)).toHaveLength(7);
  });

  it('is good for ten minutes', async () => {
    const [prompt, slow] = [(await newPerson()).visit, (await newPerson()).visit];
    const codes = [await prompt.getCode(), await slow.getCode()];
    server.clock.advance(10 * MINUTE - 1);
    expect((await prompt.enter(codes[0])).status).toBe(303);
    server.clock.advance(1);
    expect((await slow.enter(codes[1])).problem).toBe(SPENT);
  });

  it('is good on the fifth try, and a slip of the finger is no try', async () => {
    const { visit } = await newPerson();
    const code = await visit.getCode();
    await atOnce(3, () => visit.enter(otherThan(code)));
    expect((await visit.enter('123')).problem).toBe('Enter the six digits from the mail');
    expect((await visit.enter(otherThan(code))).problem).toBe('That code is not right. 1 try left');
    expect((await visit.enter(code)).status).toBe(303);
  });

  it('is compared five times, however many guesses come together', async () => {
    const { visit } = await newPerson();
    const code = await visit.getCode();
    const pages = await atOnce(30, () => visit.enter(otherThan(code)));
    expect(pages.filter(({ problem }) => problem !== SPENT)).toHaveLength(5);
    expect((await visit.enter(code)).problem).toBe(SPENT);
  });

  it('gives way to a newer one', async () => {
    const { visit } = await newPerson();
    const [first, second] = [await visit.getCode(), await visit.getCode()];
    expect((await visit.enter(first === second ? otherThan(first) : first)).status).toBe(422);
    expect((await visit.enter(second)).status).toBe(303);
  });

  it('is said to be new, each time that it is asked for again', async () => {
    const { visit } = await newPerson();
    const notice = async () => /role="status">(.*?)</.exec((await visit.ask()).body)?.[1];
    expect([await notice(), await notice(), await notice()]).toEqual([
      undefined,
      'New code requested (2 so far). Only the newest one works.',
      'New code requested (3 so far). Only the newest one works.',
    ]);
  });

  it('is good only on the device and for the address that asked', async () => {
    const { email, visit } = await newPerson();
    const code = await visit.getCode();
    expect((await signInVisit(server, email).enter(code)).problem).toBe(SPENT);
    expect((await visit.enter(code, { email: supervisor.user.external_subject })).problem).toBe(
      SPENT,
    );
  });
});

describe('a grant', () => {
  it('is good once, however many send it together', async () => {
    const { visit } = await newPerson();
    const grant = await visit.getGrant();
    const replies = await atOnce(4, () => visit.exchange(grant));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
  });

  it('is good for two minutes', async () => {
    const { visit } = await newPerson();
    const grants = [await visit.getGrant(), await visit.getGrant()];
    server.clock.advance(2 * MINUTE - 1);
    expect((await visit.exchange(grants[0])).status).toBe(200);
    server.clock.advance(1);
    expect((await visit.exchange(grants[1])).error.message).toBe('Sign-in failed, try again');
  });

  it('is of no use to someone who saw only the links', async () => {
    const { visit } = await newPerson();
    expect((await visit.exchange(await visit.getGrant(), visit.link.code_challenge)).status).toBe(
      401,
    );
  });

  it.each([
    ['is deactivated', (user) => supervisor.patch(`/users/${user.id}`, { active: false })],
    ['has their sessions ended', (user) => supervisor.delete(`/users/${user.id}/sessions`)],
  ])('dies, as a code does, when its person %s', async (_, shutOut) => {
    const { user, visit } = await newPerson();
    const [grant, code] = [await visit.getGrant(), await visit.getCode()];
    await shutOut(user);
    expect((await visit.exchange(grant)).status).toBe(401);
    expect((await visit.enter(code)).problem).toBe(SPENT);
  });
});

it('clears away codes, grants and sessions once they no longer count', async () => {
  const { user, visit } = await newPerson();
  await visit.getGrant();
  const keptAfter = async (time) => {
    server.clock.advance(time);
    await clearExpired(server.deps);
    const count = async (table) =>
      (await server.pool.query(`SELECT FROM ${table} WHERE user_id = $1`, [user.id])).rowCount;
    return Promise.all(['sign_in_grants', 'sign_in_codes', 'sessions'].map(count));
  };
  expect(await keptAfter(MINUTE)).toEqual([1, 1, 1]);
  expect(await keptAfter(HOUR)).toEqual([0, 1, 1]);
  expect(await keptAfter(DAY)).toEqual([0, 0, 1]);
  expect(await keptAfter(6 * DAY)).toEqual([0, 0, 0]);
});
