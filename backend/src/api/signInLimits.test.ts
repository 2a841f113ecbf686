import { DAY, HOUR, MINUTE } from '@outgate/domain';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { otherThan, signInVisit } from '../../test/signInVisit.ts';
import { startTestServer } from '../../test/testServer.ts';

const PROXY = '10.0.0.1';

const server = await startTestServer({ trustProxy: PROXY });
afterAll(server.close);
const center = await server.addCenter();

const newAddress = async () => (await server.signIn('operations', center)).user.external_subject;
let networks = 0;
const newNetwork = () => `198.51.100.${++networks}`;
const atOnce = (count, action) => Promise.all(Array.from({ length: count }, (_, at) => action(at)));
const countOf = (status, pages) => pages.flat().filter((page) => page.status === status).length;

const forwarded = (ip) => ({
  remoteAddress: PROXY,
  headers: { 'x-forwarded-for': ip, 'x-forwarded-proto': 'https' },
});
const visitFrom = (ip, email) => signInVisit(server, email, { from: forwarded(ip) });

const signsIn = async (ip, email) => {
  const visit = visitFrom(ip, email);
  if ((await visit.ask()).status !== 200) return false;
  return (await visit.enter(await server.mailbox.nextCode(email))).status === 303;
};

/** A network from which somebody else has signed in. */
const knownNetwork = async () => {
  const ip = newNetwork();
  expect(await signsIn(ip, await newAddress())).toBe(true);
  return ip;
};

/** Gets a code from each IP address, then uses up their tries together. Counts those compared. */
const guessFrom = async (ips, email) => {
  const guesses = [];
  for (const ip of ips) {
    const visit = visitFrom(ip, email);
    const wrong = otherThan(await visit.getCode());
    guesses.push(() => visit.enter(wrong));
  }
  return countOf(422, await Promise.all(guesses.map((guess) => atOnce(5, guess))));
};

describe('on one network, an address', () => {
  it('gets ten codes an hour, however many are asked for together', async () => {
    const [email, ip] = [await newAddress(), newNetwork()];
    const ask = () => visitFrom(ip, email).ask();
    expect(countOf(200, await atOnce(25, ask))).toBe(10);
    expect((await visitFrom(newNetwork(), email).ask()).status).toBe(200);

    server.clock.advance(HOUR - MINUTE);
    expect(await ask()).toMatchObject({
      status: 429,
      problem: expect.stringContaining('too many codes. Try again in 1 min'),
    });
    server.clock.advance(MINUTE);
    expect((await ask()).status).toBe(200);
  });

  it.each([
    ['a day has passed', () => server.clock.advance(DAY)],
    [
      'a supervisor clears them',
      async ({ id }) =>
        (await server.signIn('supervisor', center)).delete(`/users/${id}/sign-in-limits`),
    ],
  ])('gets ten wrong tries, on all devices together, until %s', async (_, lift) => {
    const { user } = await server.signIn('operations', center);
    const [email, ip] = [user.external_subject, await knownNetwork()];
    const visit = visitFrom(ip, email);
    const code = await visit.getCode();

    expect(await guessFrom(Array(6).fill(ip), email)).toBe(10);
    expect((await visit.enter(code)).problem).toContain('too many wrong codes');
    expect((await visit.ask()).status).toBe(429);

    await lift(user);
    expect(await signsIn(ip, email)).toBe(true);
  });
});

describe('a stranger who guesses', () => {
  it.each([
    ['one IPv4 address', () => '192.0.2.1'],
    ['one IPv4 address, written both ways', (at) => (at % 2 ? '::ffff:192.0.2.2' : '192.0.2.2')],
    ['all over one IPv6 site', (at) => `2001:db8:1:${at}00::${at}`],
    ['made-up addresses put before the true one', (at) => `203.0.113.${at}, 192.0.2.3`],
    ['an address that is forwarded with its port', (at) => `192.0.2.4:5000${at}`],
  ])('from %s locks nobody out elsewhere', async (_, ipAt) => {
    const email = await newAddress();
    expect(await guessFrom([1, 2, 3, 4, 5, 6].map(ipAt), email)).toBe(10);
    expect(await signsIn(newNetwork(), email)).toBe(true);
    expect(await signsIn('2001:db8:2::1', email)).toBe(true);
  });

  it('cannot name another network without the proxy', async () => {
    const ask = (at) => {
      const from = { headers: { 'x-forwarded-for': `203.0.113.${at}` } };
      return signInVisit(server, 'nobody@example.com', { from }).ask();
    };
    expect(countOf(200, await atOnce(12, ask))).toBe(10);
  });

  it('from many networks locks nobody out where anyone has signed in within 30 days', async () => {
    const former = await knownNetwork();
    server.clock.advance(MINUTE);
    const yard = await knownNetwork();
    server.clock.advance(30 * DAY - MINUTE);

    const email = await newAddress();
    expect(await guessFrom(await atOnce(15, newNetwork), email)).toBe(15);
    expect([await signsIn(former, email), await signsIn(yard, email)]).toEqual([false, true]);
  });

  it('gets twenty tries a day and twenty codes an hour, on all networks together', async () => {
    const known = await atOnce(6, knownNetwork);
    expect(await guessFrom(known, await newAddress())).toBe(20);

    const ask = (ip) => visitFrom(ip, 'flooded@example.com').ask();
    expect(countOf(200, await atOnce(30, () => ask(newNetwork())))).toBe(15);
    expect(countOf(200, await atOnce(30, (at) => ask(known[at % 6])))).toBe(5);
  });
});

it('takes a code from a phone that has changed networks since it asked', async () => {
  const email = await newAddress();
  const onWifi = visitFrom(newNetwork(), email);
  const onMobileData = visitFrom(newNetwork(), email);
  expect((await onMobileData.enter(await onWifi.getCode(), onWifi.link)).status).toBe(303);
});

describe('one network', () => {
  it('may ask for 500 codes in ten minutes, which stops no other step and no other network', async () => {
    vi.useFakeTimers({ toFake: ['Date', 'performance'] });
    onTestFinished(() => void vi.useRealTimers());
    const [email, ip] = [await newAddress(), newNetwork()];
    const colleague = visitFrom(ip, email);
    const pages = [await colleague.ask()];
    const code = await server.mailbox.nextCode(email);
    const connections = server.mailbox.connections();

    for (let at = 0; at < 510; at++) pages.push(await visitFrom(ip, `n${at}@example.com`).ask());
    expect(countOf(200, pages)).toBe(500);
    expect(pages.at(-1)).toMatchObject({
      status: 429,
      headers: { 'retry-after': '600' },
      problem: 'Too many requests have come from this network. Try again in 10 min',
    });
    expect(server.mailbox.connections()).toBe(connections);

    expect((await colleague.enter(code)).status).toBe(303);
    expect(await signsIn(newNetwork(), await newAddress())).toBe(true);
    vi.advanceTimersByTime(10 * MINUTE);
    expect(await signsIn(ip, await newAddress())).toBe(true);
  });

  it.each([
    ['GET', '/sign-in'],
    ['POST', '/sign-in/code'],
    ['POST', '/api/v1/auth/session'],
    ['GET', '/api/v1/openapi.json'],
  ])('is limited at %s %s too, and never with a session', async (method, url) => {
    const from = forwarded(newNetwork());
    const statuses = [];
    while (statuses.length <= 500) {
      statuses.push((await server.app.inject({ method, url, ...from })).statusCode);
    }
    expect(statuses.indexOf(429)).toBe(500);
    const agent = await server.signIn('operations', center);
    expect((await agent.call('GET', '/me', from)).status).toBe(200);
  });
});
