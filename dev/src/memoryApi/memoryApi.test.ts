import { DAY, Refusal, TRIP_STATUSES } from '@outgate/domain';
import { Unreachable } from '@outgate/mobile/src/api/Unreachable.ts';
import { afterEach, expect, test, vi } from 'vitest';
import { memoryApi } from './memoryApi.ts';

// What it shares with the real server is in test/contract. These are the parts that are its own.

const NOON = Date.parse('2027-01-07T18:00:00Z');

const fixtures = async () => {
  const clock = { time: NOON };
  const api = memoryApi({ now: () => clock.time });
  const center = api.addCenter();
  const agent = api.signIn('operations', center);
  const trip = await api.makeTrip(center);
  const contacts = vi.fn();
  api.observe(contacts);
  const arrival = {
    id: crypto.randomUUID(),
    trip_id: trip.id,
    type_key: 'arrival',
    trip_version: 1,
  };
  return { clock, api, center, agent, trip, contacts, arrival, yard: api.actAs(agent.token) };
};

afterEach(() => vi.useRealTimers());

test.each(TRIP_STATUSES)('makes a trip that is %s', async (status) => {
  const { api, center } = await fixtures();
  expect(await api.makeTrip(center, { status })).toMatchObject({ status });
});

test('dates a made trip as asked', async () => {
  const { api, center } = await fixtures();
  const trip = await api.makeTrip(center, { status: 'arrived', minutesAgo: 61, stepMinutes: 9 });
  expect(trip).toMatchObject({
    assigned_at: '2027-01-07T16:50:00.000Z',
    status_since: '2027-01-07T16:59:00.000Z',
  });
});

test('stores nothing while unreachable, and works again once it recovers', async () => {
  const { api, agent, yard, trip, arrival, contacts } = await fixtures();
  api.fail('unreachable');
  await expect(yard.recordEvent(arrival)).rejects.toBeInstanceOf(Unreachable);
  expect(contacts.mock.calls).toEqual([[{ reached: false }]]);
  expect((await agent.yard.tripRecord(trip.id)).trip.status).toBe('assigned');

  api.recover();
  expect((await yard.recordEvent(arrival)).trip.status).toBe('arrived');
});

test('stores a call whose reply is lost', async () => {
  const { api, yard, trip, arrival } = await fixtures();
  api.fail('lostReply', { times: 1 });
  await expect(yard.recordEvent(arrival)).rejects.toBeInstanceOf(Unreachable);
  expect((await yard.tripRecord(trip.id)).trip.status).toBe('arrived');
});

test('refuses only the calls named', async () => {
  const { api, yard, center, arrival } = await fixtures();
  const remove = api.fail(new Refusal('unavailable', 'Back soon'), { only: 'recordEvent' });
  await expect(yard.recordEvent(arrival)).rejects.toMatchObject({ status: 503 });
  expect((await yard.board(center.id)).trips).toMatchObject([{ status: 'assigned' }]);
  remove();
  expect((await yard.recordEvent(arrival)).event.id).toBe(arrival.id);
});

test('delays and holds calls', async () => {
  const { api, yard } = await fixtures();
  vi.useFakeTimers();
  const [delayed, held] = [vi.fn(), vi.fn()];
  api.delay(5000, { times: 1 });
  yard.me().then(delayed);
  const release = api.hold();
  yard.me().then(held);

  await vi.advanceTimersByTimeAsync(4999);
  expect(delayed).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(delayed).toHaveBeenCalled();
  expect(held).not.toHaveBeenCalled();
  release();
  await vi.waitFor(() => expect(held).toHaveBeenCalled());
});

test('a stream drops with the signal, misses what happens, and reopens', async () => {
  const { api, yard, center, trip } = await fixtures();
  const watcher = { onOpen: vi.fn(), onDrop: vi.fn(), onTrip: vi.fn(), onSetup: vi.fn() };
  yard.watch(center.id, watcher);
  await vi.waitFor(() => expect(watcher.onOpen).toHaveBeenCalledOnce());

  api.fail('unreachable');
  await api.advanceTrip(trip, 'arrived');
  api.recover();
  await vi.waitFor(() => expect(watcher.onOpen).toHaveBeenCalledTimes(2));
  expect(watcher.onDrop).toHaveBeenCalledOnce();
  expect(watcher.onTrip).not.toHaveBeenCalled();
});

test('a session ends when told to, or after seven days', async () => {
  const { api, clock, agent, yard, contacts } = await fixtures();
  api.expireSessions(agent.user);
  await expect(yard.me()).rejects.toMatchObject({ status: 401 });
  expect(contacts).toHaveBeenCalledWith(expect.objectContaining({ endedToken: agent.token }));

  const later = api.sessionFor(agent.user);
  clock.time += 7 * DAY;
  await expect(later.yard.me()).rejects.toMatchObject({ status: 401 });
});

test('replies are copies', async () => {
  const { yard, center } = await fixtures();
  (await yard.board(center.id)).trips[0].status = 'departed';
  expect((await yard.board(center.id)).trips).toMatchObject([{ status: 'assigned' }]);
});
