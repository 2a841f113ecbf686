import { DAY } from '@outgate/domain';
import { expect, onTestFinished, vi } from 'vitest';
import { contract, eventOn, refusalOf, visitorAt } from './contract.ts';

const soon = (read) => expect.poll(read, { timeout: 30_000 });

const watching = async (person, center) => {
  const watcher = {
    onOpen: vi.fn(),
    onDrop: vi.fn(),
    onTrip: vi.fn(),
    onYardEvent: vi.fn(),
    onSetup: vi.fn(),
  };
  onTestFinished(person.watch(center.id, watcher));
  await soon(() => watcher.onOpen).toHaveBeenCalledOnce();
  return watcher;
};

contract('sessions and streams', {
  async 'the sign-in address carries the request'({ api }) {
    const request = { redirect_uri: 'outgate://signed-in', state: 'a b&c', code_challenge: 'x' };
    expect(Object.fromEntries(new URL(api.signInUrl(request)).searchParams)).toMatchObject(request);
  },

  async 'a grant opens a session for seven days'({ api, grantFor, agent, center, clock }) {
    const identity = { user: agent.user, centers: [center] };
    const { token, ...session } = await api.openSession(
      await grantFor(agent.user.external_subject),
    );
    expect(session).toEqual({ ...identity, expires_at: '2027-01-14T18:00:00.000Z' });

    clock.advance(7 * DAY - 1);
    expect(await api.actAs(token).me()).toEqual(identity);
    clock.advance(1);
    expect(await refusalOf(api.actAs(token).me())).toBe(
      '401 Your session has ended. Sign in again',
    );
  },

  async 'a person is told the clock changes of their centers'({ agent, center }) {
    const tables = await agent.timeZones();
    expect(Object.keys(tables)).toEqual([center.timezone]);
    expect(tables[center.timezone].at(-1)).toEqual({
      at: '2022-10-30T07:00:00.000Z',
      offset_minutes: -360,
    });
  },

  async 'an unknown grant opens none'({ api }) {
    const attempt = api.openSession({ grant: 'unknown', code_verifier: 'unknown' });
    expect(await refusalOf(attempt)).toBe('401 Sign-in failed, try again');
  },

  async 'observers hear the server’s clock, and which session has ended'({ api, agent, clock }) {
    const heard = [];
    const stopObserving = api.observe((contact) => heard.push(contact));
    await agent.closeSession();
    await refusalOf(agent.me());
    stopObserving();
    await refusalOf(agent.me());

    const reached = {
      reached: true,
      clock: { serverTime: +clock.now(), roundTrip: expect.any(Number) },
    };
    expect(heard).toEqual([reached, { ...reached, endedToken: agent.token }]);
  },

  async 'a watcher hears its own center’s trips and setup'({
    agent,
    supervisor,
    center,
    makeTrip,
    elsewhere,
  }) {
    const { onTrip, onSetup } = await watching(agent, center);
    await (await elsewhere()).makeTrip();
    const made = await makeTrip();
    await soon(() => onTrip.mock.calls).toEqual([[made]]);
    const { trip } = await agent.recordEvent(eventOn(made, 'arrival'));
    await soon(() => onTrip.mock.calls).toEqual([[made], [trip]]);

    onSetup.mockClear();
    await supervisor.addDocks({ center_id: center.id, labels: ['D1'] });
    await soon(() => onSetup).toHaveBeenCalled();
  },

  async 'a watcher hears of a visitor, and of the arrival that ends its stay'(yard) {
    const { agent, center, clock, makeTrip } = yard;
    const trip = await makeTrip();
    const { onYardEvent } = await watching(agent, center);
    const { event } = await agent.recordYardEvent(visitorAt(center, trip.unit_plate));
    await soon(() => onYardEvent.mock.calls).toEqual([[event]]);
    clock.advance(1);
    await agent.recordEvent(eventOn(trip, 'arrival'));
    await soon(() => onYardEvent.mock.lastCall).toMatchObject([{ id: event.id, inside: false }]);
  },

  async 'ending a person’s sessions drops their stream'({ agent, supervisor, center }) {
    const { onDrop } = await watching(agent, center);
    await supervisor.endSessions(agent.user.id);
    await soon(() => onDrop).toHaveBeenCalled();
    expect(await refusalOf(agent.me())).toMatch(/^401/);
  },
});
