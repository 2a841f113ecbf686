import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@outgate/domain';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { START, startTestServer } from '../../../test/testServer.ts';
import { BILLING_FIELDS, PLAN, testYard } from '../../../test/testTrips.ts';

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => server.clock.set(START));
const yard = await testYard(server);
const elsewhere = await testYard(server);
const { traffic, agent, supervisor, addTrip, advance, recordOf } = yard;

const create = (fields = {}, { traffic, center } = yard) =>
  traffic.post('/trips', { center_id: center.id, ...PLAN, ...fields });
const times = (count, call) => Promise.all(Array.from({ length: count }, (_, at) => call(at)));
const statusesOf = (replies) => replies.map(({ status }) => status).sort();
const ago = (ms) => new Date(Date.parse(START) - ms).toISOString();

describe('creating a trip', () => {
  it('opens it in Assigned with one event, and reads the same from every call', async () => {
    const { status, data } = await create({ unit_plate: 'same 1', notes: 'Ñ "x" \\ 🚚\nline' });
    expect(status).toBe(201);
    expect(data.trip).toMatchObject({ status: 'assigned', unit_plate: 'SAME1', version: 1 });

    const center = yard.center.id;
    const { trip, events } = await recordOf(data.trip);
    expect(events).toMatchObject([{ type_key: 'trip_assigned', recorded_by: traffic.user.id }]);
    expect(trip).toStrictEqual(data.trip);
    expect((await agent.get('/trips', { center, q: 'same1' })).data.items).toStrictEqual([trip]);
    expect((await agent.get('/board', { center })).data.trips).toContainEqual(trip);
    expect((await create({ id: trip.id })).data).toStrictEqual({ trip });
  });

  it('numbers each center’s trips, skipping codes that were typed', async () => {
    const monterrey = await testYard(server, { code: 'MTY' });
    const codes = [];
    for (const code of [undefined, ' mty-1002 ', 'MTY-1003', '', null]) {
      codes.push((await create({ code }, monterrey)).data.trip.code);
    }
    expect(codes).toEqual(['MTY-1001', 'MTY-1002', 'MTY-1003', 'MTY-1004', 'MTY-1005']);
  });

  it('gives every one of many at once its own code', async () => {
    const replies = await times(25, () => create());
    expect(new Set(replies.map(({ data }) => data.trip.code)).size).toBe(25);
  });

  it('refuses a taken code beside its field, in that center only', async () => {
    const replies = await times(4, () => create({ code: 'T-900' }));
    expect(statusesOf(replies)).toEqual([201, 409, 409, 409]);
    expect(replies.find(({ error }) => error).error.fields).toEqual({
      code: 'Trip code T-900 is already in use',
    });
    expect((await create({ code: 'T-900' }, elsewhere)).status).toBe(201);
  });

  it.each([undefined, 'ONCE-1'])('makes one trip of an id sent many times (%s)', async (code) => {
    const id = randomUUID();
    const replies = await times(5, () => create({ id, code }));
    expect(statusesOf(replies)).toEqual([200, 200, 200, 200, 201]);
    const { trip, events } = await recordOf(replies[0].data.trip);
    expect(replies.map(({ data }) => data.trip)).toEqual(Array(5).fill(trip));
    expect(events).toHaveLength(1);
  });

  it('answers a repeat whose time has since grown too old', async () => {
    const fields = { id: randomUUID(), assigned_at: ago(23 * HOUR) };
    expect((await create(fields)).data.trip.status_since).toBe(fields.assigned_at);
    server.clock.advance(2 * HOUR);
    expect((await create(fields)).status).toBe(200);
    expect((await create({ ...fields, id: randomUUID() })).error.fields).toEqual({
      assigned_at: 'Time can be at most 24 hours ago',
    });
  });

  it('shows nothing of another center’s trip with the same id', async () => {
    const { id } = await elsewhere.addTrip();
    expect((await create({ id })).json()).toEqual({
      error: { code: 'duplicate', message: 'Another trip has this id' },
    });
  });

  it('takes text up to each limit, and names the limit past it', async () => {
    const longest = { carrier: '🚚'.repeat(200), notes: '🚚'.repeat(2000), code: '🚚'.repeat(20) };
    expect((await create(longest)).data.trip).toMatchObject(longest);
    expect((await create({ carrier: 'x'.repeat(201) })).error.message).toBe(
      'Carrier can have at most 200 characters',
    );
  });
});

describe('editing and cancelling', () => {
  it('keeps who changed what, from what and to what', async () => {
    const { id } = await addTrip('arrived', { trailer_no: 'R-1' });
    const edit = { version: 2, carrier: 'Muñoz', trailer_no: '', destination: PLAN.destination };
    const { trip } = (await traffic.patch(`/trips/${id}`, edit)).data;
    expect(trip).toMatchObject({ carrier: 'Muñoz', trailer_no: null, version: 3 });
    expect(await recordOf(trip)).toMatchObject({
      trip,
      changes: [
        {
          kind: 'edit',
          made_by_name: traffic.user.name,
          fields: [
            { field: 'carrier', from: PLAN.carrier, to: 'Muñoz' },
            { field: 'trailer_no', from: 'R-1', to: null },
          ],
        },
      ],
    });
  });

  it('lets one of several edits to the same version through', async () => {
    const trip = await addTrip();
    const edit = (at) => traffic.patch(`/trips/${trip.id}`, { version: 1, carrier: `C${at}` });
    const replies = await times(6, edit);
    const codes = replies.flatMap(({ error }) => error?.code ?? []);
    expect(codes).toEqual(Array(5).fill('version_mismatch'));
    expect((await recordOf(trip)).trip).toEqual(replies.find(({ data }) => data).data.trip);
  });

  it('cancels with a reason, after which nothing can be edited', async () => {
    const { id } = await addTrip();
    const cancel = (reason) => traffic.post(`/trips/${id}/cancel`, { reason });
    expect((await cancel('no')).error.message).toBe('Reason must be at least 5 characters');
    const { trip } = (await cancel('Order withdrawn')).data;
    expect(await recordOf(trip)).toMatchObject({
      trip: { status: 'cancelled', cancel_reason: 'Order withdrawn', version: 2 },
      changes: [{ kind: 'cancellation', reason: 'Order withdrawn', made_at: START }],
    });
    const edit = await traffic.patch(`/trips/${id}`, { version: 1, carrier: 'Other' });
    expect([edit.status, edit.error.message]).toEqual([409, 'Trip is cancelled']);
  });

  it('treats another center’s trip as one that never was', async () => {
    const callsOn = async (id) => [
      await traffic.get(`/trips/${id}`),
      await traffic.patch(`/trips/${id}`, { version: 1, carrier: 'Other' }),
      await traffic.post(`/trips/${id}/cancel`, { reason: 'Not ours' }),
      await traffic.post(`/trips/${id}/billing`, BILLING_FIELDS),
      await traffic.patch(`/trips/${id}/billing`, { reason: 'Typo' }),
    ];
    for (const id of [(await elsewhere.addTrip()).id, randomUUID()]) {
      expect((await callsOn(id)).map(({ error }) => error)).toEqual(
        Array(5).fill({ code: 'not_found', message: 'Trip not found' }),
      );
    }
  });
});

describe('billing', () => {
  it('is stored once however often it is sent, with the largest amount intact', async () => {
    const trip = await addTrip('loaded');
    const bill = { ...BILLING_FIELDS, id: randomUUID(), amount_minor: Number.MAX_SAFE_INTEGER };
    const replies = await times(3, () => traffic.post(`/trips/${trip.id}/billing`, bill));
    expect(statusesOf(replies)).toEqual([200, 200, 201]);
    const { billing } = await recordOf(trip);
    expect(billing).toEqual({ ...bill, trip_id: trip.id, recorded_by: traffic.user.id });
    expect(replies.map(({ data }) => data.billing)).toEqual(Array(3).fill(billing));
  });

  it('goes to one of two people who bill at once', async () => {
    const trip = await addTrip('loaded');
    const replies = await times(2, () => traffic.post(`/trips/${trip.id}/billing`, BILLING_FIELDS));
    expect(statusesOf(replies)).toEqual([201, 409]);
  });

  it('keeps voided figures on the timeline, and can be done again', async () => {
    const { event } = await advance(await addTrip('loaded'));
    const { trip } = (await supervisor.post(`/events/${event.id}/void`, { reason: 'Wrong' })).data;
    expect(await recordOf(trip)).toMatchObject({ trip: { status: 'loaded' }, billing: null });

    await advance(trip, { document_no: 'F-2042' });
    const { events, billing } = await recordOf(trip);
    expect(billing.document_no).toBe('F-2042');
    expect(events.slice(-2)).toMatchObject([
      { voided: true, billing: BILLING_FIELDS },
      { voided: false, billing: { document_no: 'F-2042' } },
    ]);
  });

  it('is corrected after departure with no change of status, time or version', async () => {
    const trip = await addTrip('departed');
    const correction = { amount_minor: 99, reason: 'Typo' };
    const { data } = await traffic.patch(`/trips/${trip.id}/billing`, correction);
    expect(data.trip).toEqual({ ...trip, revision: trip.revision + 1 });
    expect(await recordOf(trip)).toMatchObject({
      billing: { ...BILLING_FIELDS, amount_minor: 99 },
      changes: [{ reason: 'Typo', fields: [{ field: 'amount_minor', from: 125_000, to: 99 }] }],
    });
  });
});

it('suggests the center’s own recent plans, newest first and each once', async () => {
  const { center, traffic, addTrip } = await testYard(server);
  for (const carrier of ['Old', 'Regular', 'New', 'Regular']) {
    server.clock.advance(MINUTE);
    await addTrip('assigned', { carrier, planned_load_at: ago(carrier.length * DAY) });
  }
  const { items } = (await traffic.get('/trips/suggestions', { center: center.id })).data;
  const { planned_load_at, ...plan } = { ...PLAN, trailer_no: null };
  expect(items).toEqual(['Regular', 'New', 'Old'].map((carrier) => ({ ...plan, carrier })));
});
