import { randomUUID } from 'node:crypto';
import { reportOf } from '@outgate/dev/memoryApi/reportOf.ts';
import { DAY, MINUTE } from '@outgate/domain';
import { expect } from 'vitest';
import { contract, each, refusalOf } from './contract.ts';

const UNIT = { destination: 'León', carrier: 'Fletes', driver_name: 'Ana', unit_plate: 'ABC-123' };
const planIn = (center, fields = {}) => ({
  ...UNIT,
  center_id: center.id,
  planned_load_at: '2027-01-07T15:00:00-06:00',
  ...fields,
});
const BILLING_FIELDS = {
  document_no: 'F-1',
  amount_minor: 125_000,
  currency: 'MXN',
  document_date: '2027-01-07',
};

contract('trips', {
  async 'a new trip is Assigned, with a code and one event'({ traffic, center }) {
    const { trip } = await traffic.createTrip(planIn(center, { unit_plate: 'abc 123' }));
    expect(trip).toMatchObject({
      code: `${center.code}-1001`,
      status: 'assigned',
      version: 1,
      unit_plate: 'ABC123',
      planned_load_at: '2027-01-07T21:00:00.000Z',
    });
    expect(await traffic.tripRecord(trip.id)).toEqual({
      trip,
      events: [expect.objectContaining({ type_key: 'trip_assigned', recorded_by_name: 'Teresa' })],
      changes: [],
      clearings: [],
      billing: null,
    });
  },

  async 'an id or a code is used once'({ traffic, center }) {
    const code = `${center.code}-1001`;
    const plan = planIn(center, { id: randomUUID(), code });
    expect(await traffic.createTrip(plan)).toEqual(await traffic.createTrip(plan));
    expect(await refusalOf(traffic.createTrip(planIn(center, { code })))).toBe(
      `409 Trip code ${code} is already in use`,
    );
    expect((await traffic.createTrip(planIn(center))).trip.code).toBe(`${center.code}-1002`);
  },

  async 'each bad field is named'({ traffic, center }) {
    await expect(
      traffic.createTrip(planIn(center, { carrier: ' ', unit_plate: 'A1' })),
    ).rejects.toMatchObject({
      status: 422,
      message: 'Carrier is required',
      fields: {
        carrier: 'Carrier is required',
        unit_plate: 'Plate must be 5 to 10 letters, digits or hyphens',
      },
    });
  },

  async 'an edit needs the version seen, and is kept with a cancellation'({ traffic, makeTrip }) {
    const { id } = await makeTrip({ driver_name: 'Ana' });
    await traffic.editTrip(id, { version: 1, driver_name: 'Luis' });
    expect(await refusalOf(traffic.editTrip(id, { version: 1, notes: 'Late' }))).toBe(
      '409 Trip has changed since you last saw it',
    );

    expect((await traffic.cancelTrip(id, 'No stock')).trip).toMatchObject({
      status: 'cancelled',
      version: 3,
    });
    expect((await traffic.tripRecord(id)).changes).toMatchObject([
      { kind: 'edit', fields: [{ field: 'driver_name', from: 'Ana', to: 'Luis' }] },
      { kind: 'cancellation', reason: 'No stock', made_by_name: 'Teresa' },
    ]);
  },

  async 'billing is stored once, and can be corrected'({ traffic, makeTrip }) {
    const { id } = await makeTrip({ status: 'loaded' });
    const billing = { id: randomUUID(), ...BILLING_FIELDS };
    const billed = await traffic.recordBilling(id, billing);
    expect(billed).toMatchObject({
      trip: { status: 'billed' },
      event: { id: billing.id },
      billing,
    });
    expect(await traffic.recordBilling(id, billing)).toEqual(billed);

    expect(await traffic.correctBilling(id, { amount_minor: 99, reason: 'Typo' })).toMatchObject({
      trip: { version: billed.trip.version },
      billing: { ...BILLING_FIELDS, amount_minor: 99 },
    });
  },

  async 'of two corrections of one figure at once, one is refused'({ traffic, makeTrip }) {
    const { id, revision } = await makeTrip({ status: 'billed' });
    const answers = await Promise.allSettled(
      [100, 200].map((amount_minor) =>
        traffic.correctBilling(id, { amount_minor, reason: 'Typo', trip_revision: revision }),
      ),
    );
    expect(answers.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'version_mismatch' } },
    ]);
    expect((await traffic.tripRecord(id)).changes).toHaveLength(1);
  },

  async 'a voided billing is replaced days later, and counts on its own day'(yard) {
    const { traffic, supervisor, center, makeTrip, clock } = yard;
    const { id, version, billed_at } = await makeTrip({ status: 'departed' });
    const range = { center: center.id, from: '2027-01-07', to: '2027-01-07' };
    clock.advance(3 * DAY);
    const report = await traffic.report(range);
    await supervisor.voidEvent((await traffic.tripRecord(id)).billing.id, 'Wrong customer');
    expect(await traffic.report(range)).not.toEqual(report);

    const bill = () => traffic.recordBilling(id, { ...BILLING_FIELDS, document_no: 'F-2' });
    const answers = await Promise.allSettled([bill(), bill()]);
    expect(each(answers, 'status').sort()).toEqual(['fulfilled', 'rejected']);
    const { trip, events, billing } = await traffic.tripRecord(id);
    expect(trip).toMatchObject({ status: 'departed', version, billed_at });
    expect(events.slice(-3)).toMatchObject([
      { type_key: 'billing', voided: true },
      { id: billing.id, occurred_at: billed_at, captured_at: clock.now().toISOString() },
      { type_key: 'departure' },
    ]);
    expect(await traffic.report(range)).toEqual(report);
  },

  async 'Board holds open trips, and departed ones for a day'({ agent, center, makeTrip, clock }) {
    const open = await makeTrip({ status: 'loading' });
    await makeTrip({ status: 'departed' });
    await makeTrip({ status: 'cancelled' });
    expect(each((await agent.board(center.id)).trips, 'status').sort()).toEqual([
      'departed',
      'loading',
    ]);
    clock.advance(DAY + MINUTE);
    expect((await agent.board(center.id)).trips).toEqual([open]);
  },

  async 'search filters and pages, latest planned first'({ agent, center, makeTrip }) {
    await makeTrip({ code: 'EARLY', planned_load_at: '2027-01-08T05:50:00Z', status: 'arrived' });
    await makeTrip({ code: 'LATE', planned_load_at: '2027-01-09T12:00:00Z' });
    await makeTrip({
      code: 'MID-DAY',
      planned_load_at: '2027-01-08T06:00:00Z',
      unit_plate: 'XYZ-987',
    });
    const search = (filter) => agent.searchTrips({ center: center.id, ...filter });
    const found = async (filter) => each((await search(filter)).items, 'code');

    expect(await found({ q: 'mid day' })).toEqual(['MID-DAY']);
    expect(await found({ q: 'z98' })).toEqual(['MID-DAY']);
    expect(await found({ status: 'arrived' })).toEqual(['EARLY']);
    expect(await found({ from: '2027-01-08', to: '2027-01-08' })).toEqual(['MID-DAY']);

    const first = await search({ limit: 2 });
    expect(each(first.items, 'code')).toEqual(['LATE', 'MID-DAY']);
    expect(await search({ limit: 2, cursor: first.next_cursor })).toMatchObject({
      items: [{ code: 'EARLY' }],
      next_cursor: null,
    });
  },

  async 'suggestions are recent trips without repeats'({ traffic, center }) {
    for (const destination of ['León', 'Saltillo', 'Torreón', 'Saltillo']) {
      await traffic.createTrip(planIn(center, { destination }));
    }
    expect(await traffic.tripSuggestions(center.id)).toEqual(
      ['Saltillo', 'Torreón', 'León'].map((destination) => ({
        ...UNIT,
        trailer_no: null,
        destination,
      })),
    );
  },

  async 'a report and its file count the trips of the range'({ traffic, center, makeTrip, clock }) {
    const { id, code } = await makeTrip({ status: 'departed' });
    const range = { center: center.id, from: '2027-01-07', to: '2027-01-07' };
    expect(await traffic.report(range)).toEqual(
      reportOf([await traffic.tripRecord(id)], {
        ...range,
        center,
        now: clock.now().toISOString(),
        thresholds: await traffic.thresholds(center.id),
        event_types: await traffic.eventTypes(center.id),
      }),
    );

    const { name, mime, bytes } = await traffic.reportCsv(range);
    expect({ name, mime }).toEqual({
      name: expect.stringMatching(/\.csv$/),
      mime: expect.stringMatching(/^text\/csv/),
    });
    const [, ...rows] = new TextDecoder().decode(bytes).trimEnd().split('\r\n');
    expect(rows).toEqual([expect.stringContaining(code)]);
  },
});
