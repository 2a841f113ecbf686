import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@outgate/domain';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { START, startTestServer } from '../../../test/testServer.ts';
import { eventFor, BILLING_FIELDS, testYard } from '../../../test/testTrips.ts';
import { saveDocks } from '../../repositories/docks.ts';

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => server.clock.set(START));
const { center, traffic, agent, supervisor, addTrip, addPhoto, advance, recordOf } =
  await testYard(server);
const elsewhere = await testYard(server);

const send = (event, person = agent) => person.post('/events', event);
const times = (count, call) => Promise.all(Array.from({ length: count }, (_, at) => call(at)));
const statusesOf = (replies) => replies.map(({ status }) => status).sort();
const ago = (ms) => new Date(Date.parse(START) - ms).toISOString();

describe('an event', () => {
  it('hears of access, then the trip’s state, its version, its fields and its time', async () => {
    const trip = await addTrip('loading');
    const cancelled = await addTrip('loading');
    await traffic.post(`/trips/${cancelled.id}/cancel`, { reason: 'No load' });

    let event = eventFor(trip, 'loading_end', {
      trip_id: cancelled.id,
      trip_version: 99,
      pallet_count: 0,
      seal_no: 'S-1',
      occurred_at: ago(2 * DAY),
      photo_paths: ['made-up.jpg'],
    });
    const answerOnce = async (mended, person = agent) => {
      event = { ...event, ...mended };
      const { status, error } = await send(event, person);
      return `${status} ${error?.message}`;
    };

    expect([
      await answerOnce({}, elsewhere.agent),
      await answerOnce({}, traffic),
      await answerOnce({}),
      await answerOnce({ trip_id: (await addTrip()).id }),
      await answerOnce({ trip_id: trip.id }),
      await answerOnce({ trip_version: trip.version }),
      await answerOnce({ pallet_count: 1 }),
      await answerOnce({ occurred_at: null }),
    ]).toEqual([
      '404 Trip not found',
      '403 Only Operations can record this event',
      '409 Trip is cancelled',
      '409 Loading end needs the trip to be Loading, but it is Assigned',
      '409 Trip has changed since you last saw it',
      '422 Pallet count must be at least 1',
      '422 Time can be at most 24 hours ago',
      '422 A photo was not uploaded for this trip',
    ]);
    expect((await recordOf(trip)).trip).toEqual(trip);
    expect((await send({ ...event, photo_paths: [await addPhoto(trip)] })).status).toBe(201);
  });

  it('that is already stored is answered as stored, whatever has happened since', async () => {
    const trip = await addTrip();
    const arrival = eventFor(trip, 'arrival', { seal_no: 'S-1' });
    const first = await send(arrival);
    const { data } = await traffic.post(`/trips/${trip.id}/cancel`, { reason: 'No load' });
    const repeat = await send({ ...arrival, seal_no: 'S-2', photo_paths: ['made-up.jpg'] });
    expect([first.status, repeat.status]).toEqual([201, 200]);
    expect(repeat.data).toStrictEqual({ trip: data.trip, event: first.data.event });
  });

  it('whose id another trip holds is refused, showing and changing nothing', async () => {
    const theirs = await elsewhere.advance(await elsewhere.addTrip());
    const before = await elsewhere.recordOf(theirs.trip);
    const trip = await addTrip('loaded');
    const { id } = theirs.event;

    const refusal = { error: { code: 'duplicate', message: 'Another event has this id' } };
    expect((await send(eventFor(trip, 'note', { id }))).json()).toEqual(refusal);
    const billing = await traffic.post(`/trips/${trip.id}/billing`, { ...BILLING_FIELDS, id });
    expect([billing.status, billing.json()]).toEqual([409, refusal]);
    expect((await recordOf(trip)).trip).toEqual(trip);
    expect(await elsewhere.recordOf(theirs.trip)).toEqual(before);
  });

  it('cannot borrow another trip’s photo, or another center’s dock', async () => {
    const trip = await addTrip('arrived');
    const photo_paths = [await addPhoto(trip), await addPhoto(await addTrip())];
    expect((await send(eventFor(trip, 'note', { photo_paths }))).error.fields).toEqual({
      photo_paths: 'A photo was not uploaded for this trip',
    });
    const start = eventFor(trip, 'loading_start', { dock_id: elsewhere.dock.id });
    expect((await send(start)).error.fields).toEqual({ dock_id: 'This center has no such dock' });
  });

  it('may name a dock that was deactivated after its capture', async () => {
    const trip = await addTrip('arrived');
    const dock = await server.addDock(center);
    const deactivated_at = ago(-MINUTE);
    await saveDocks(server.pool, [{ ...dock, active: false, deactivated_at }]);
    server.clock.advance(DAY);
    const capturedAt = (captured_at) =>
      send(eventFor(trip, 'dock_assigned', { dock_id: dock.id, captured_at }));
    expect((await capturedAt(START)).data.trip.dock_label).toBe(dock.label);
    expect((await capturedAt(deactivated_at)).status).toBe(422);
  });

  it('ends its stage under the center’s threshold', async () => {
    const trip = await addTrip('arrived');
    server.clock.advance(61 * MINUTE);
    expect(await advance(trip)).toMatchObject({
      trip: { over_limit: ['arrived'] },
      event: { limit_minutes: 60 },
    });
  });
});

describe('racing writes', () => {
  it('all succeed when all are allowed, each on the result of the last', async () => {
    const trip = await addTrip();
    const [arrival, ...notes] = await times(40, (at) =>
      send(eventFor(trip, at ? 'note' : 'arrival')),
    );
    expect(statusesOf([arrival, ...notes])).toEqual(Array(40).fill(201));
    const record = await recordOf(trip);
    expect(record.trip).toMatchObject({ status: 'arrived', version: 2, revision: 41 });
    expect(record.events.map(({ revision }) => revision - 1)).toEqual([...Array(41).keys()]);
  });

  it('store one event however often it is sent', async () => {
    const trip = await addTrip();
    const arrival = eventFor(trip, 'arrival');
    expect(statusesOf(await times(6, () => send(arrival)))).toEqual([200, 200, 200, 200, 200, 201]);
    expect((await recordOf(trip)).events).toHaveLength(2);
  });

  it('let one of several arrivals in, and tell the others why not', async () => {
    const trip = await addTrip();
    const replies = await times(6, () => send(eventFor(trip, 'arrival')));
    const codes = replies.flatMap(({ error }) => error?.code ?? []);
    expect(codes).toEqual(Array(5).fill('invalid_transition'));
  });

  it('end with a trip either departed or cancelled, as its writers were told', async () => {
    for (const trip of await times(6, () => addTrip('billed'))) {
      const evidence = { seal_no: 'S-100', photo_paths: [await addPhoto(trip)] };
      const replies = await Promise.all([
        send(eventFor(trip, 'departure', evidence)),
        traffic.post(`/trips/${trip.id}/cancel`, { reason: 'Called off' }),
      ]);
      expect(replies.flatMap(({ error }) => error?.code ?? [])).toEqual(['trip_closed']);
      expect(replies.flatMap(({ data }) => data?.trip ?? [])).toEqual([
        (await recordOf(trip)).trip,
      ]);
    }
  });

  it('give an id to only one of two trips', async () => {
    const id = randomUUID();
    const trips = await times(2, () => addTrip());
    const replies = await times(2, (at) => send(eventFor(trips[at], 'arrival', { id })));
    expect(statusesOf(replies)).toEqual([201, 409]);
    const records = await Promise.all(trips.map(recordOf));
    expect(statusesOf(records.map(({ trip }) => trip))).toEqual(['arrived', 'assigned']);
  });
});

describe('voiding', () => {
  const voidAs = (person, { id }, reason = 'Wrong unit') =>
    person.post(`/events/${id}/void`, { reason });

  it('rolls the trip back once, however often it is asked', async () => {
    const { trip, event } = await advance(await addTrip('arrived'));
    const replies = await times(4, () => voidAs(agent, event));
    const record = await recordOf(trip);
    expect(record.trip).toMatchObject({ status: 'arrived', dock_id: null, version: 4 });
    expect(record.events[2]).toMatchObject({ voided: true, voided_by_name: agent.user.name });

    replies.push(await voidAs(supervisor, event, 'Another reason'));
    expect(replies.map(({ data }) => data)).toEqual(
      Array(5).fill({ trip: record.trip, event: record.events[2] }),
    );
  });

  it('is for a supervisor once 30 minutes have passed', async () => {
    const { event } = await advance(await addTrip());
    server.clock.advance(31 * MINUTE);
    expect((await voidAs(agent, event)).status).toBe(403);
    expect((await voidAs(supervisor, event)).data.trip.status).toBe('assigned');
  });

  it('treats another center’s event as one that never was', async () => {
    const { event } = await elsewhere.advance(await elsewhere.addTrip());
    for (const target of [event, { id: randomUUID() }]) {
      const { error } = await voidAs(supervisor, target);
      expect(error).toEqual({ code: 'not_found', message: 'Event not found' });
    }
  });
});
