import {
  HOUR,
  MINUTE,
  OPEN_STATUSES,
  Refusal,
  STEPS,
  instantAt,
  isUnitMove,
} from '@outgate/domain';
import { applyCommand, openTrip } from '@outgate/domain/server';
import type { CommandContext, TripRecord } from '@outgate/domain';
import type { TripCommand } from '@outgate/domain/server';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { listEventTypes } from '../src/repositories/eventTypes.ts';
import { storeOutcome } from '../src/repositories/tripRecords.ts';
import { insertTrips } from '../src/repositories/trips.ts';
import type { TestServer } from './testServer.ts';
import { BILLING_FIELDS, PLAN, type testYard } from './testTrips.ts';

/** Often a round number of minutes, or a millisecond short of one, where rounding would show. */
const span = (most: number) =>
  fc.oneof(
    fc.nat(most),
    fc.constantFrom(0, MINUTE - 1, MINUTE, HOUR, 61 * MINUTE - 1, 61 * MINUTE),
  );

const move = fc.record({
  kind: fc.oneof(
    { weight: 14, arbitrary: fc.constant('step') },
    { weight: 5, arbitrary: fc.constantFrom('void', 'note', 'note', 'reseal', 'correct', 'edit') },
    { weight: 2, arbitrary: fc.constantFrom('gate:exit', 'gate:entry') },
    { weight: 1, arbitrary: fc.constantFrom('cancel', 'void') },
  ),
  wait: span(3 * HOUR),
  limit: fc.constantFrom(null, 30, 60),
  number: fc.integer({ min: 1, max: 30 }),
  seal: fc.constantFrom('S-100', 's 100', '00417'),
  currency: fc.constantFrom('MXN', 'USD', 'COP'),
});

/** What befalls one trip that is assigned within four days of a start. */
export const tripStory = fc.record({
  startHours: fc.nat(96),
  notice: span(3 * HOUR),
  carrier: fc.constantFrom('Fletes del Norte', 'FLETES DEL NORTE', 'Muñoz, "Norte"', 'Tres Ríos'),
  moves: fc.array(move, { maxLength: 20, size: 'max' }),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const commandFor = (
  { trip, events }: TripRecord,
  { kind, number, seal, currency }: ValueOf<typeof move>,
  dock_id: string,
): TripCommand => {
  const id = randomUUID();
  const reason = 'Entered by mistake';
  const money = { currency, amount_minor: number * 1001 };
  if (kind === 'cancel') return { kind: 'cancelTrip', input: { reason } };
  if (kind === 'correct') return { kind: 'correctBilling', input: { ...money, reason } };
  if (kind === 'edit') {
    return { kind: 'editTrip', input: { version: trip.version, carrier: 'Otra' } };
  }
  if (kind === 'void') {
    return { kind: 'voidEvent', input: { id: events.at(-(number % events.length))!.id, reason } };
  }
  if (isUnitMove(kind)) {
    const fields = { turned_away: number % 3 > 0, seen: { trailer_no: seal } };
    return { kind: 'recordEvent', input: { id, type_key: kind, ...fields } };
  }
  const step = STEPS.find(({ from }) => kind === 'step' && from === trip.status);
  if (step?.key === 'billing') {
    return { kind: 'recordBilling', input: { ...BILLING_FIELDS, ...money, id } };
  }
  const type_key = step?.key ?? (kind === 'reseal' ? 'seal_replaced' : 'inspection');
  const fields = {
    dock_id,
    seal_no: seal,
    pallet_count: number,
    note: 'Seen',
    photo_paths: ['a.jpg'],
  };
  return { kind: 'recordEvent', input: { id, type_key, trip_version: trip.version, ...fields } };
};

/** Plays a story through the domain, stores each write, and gives the record that it ends with. */
export const playStory = async (
  { pool }: TestServer,
  { center, dock, supervisor }: Awaited<ReturnType<typeof testYard>>,
  start: string,
  { startHours, notice, carrier, moves }: ValueOf<typeof tripStory>,
) => {
  let time = Date.parse(start) + startHours * HOUR;
  const event_types = await listEventTypes(pool, center.id);
  const contextWith = (max_minutes: number | null): CommandContext => ({
    actor: supervisor.user,
    now: instantAt(time),
    timezone: center.timezone,
    docks: [dock],
    event_types,
    thresholds: OPEN_STATUSES.map((status) => ({ center_id: center.id, status, max_minutes })),
  });

  const id = randomUUID();
  const plan = { ...PLAN, carrier, planned_load_at: instantAt(time + notice) };
  const names = { id, event_id: randomUUID(), center_id: center.id, code: id.slice(0, 18) };
  const opened = openTrip({ ...plan, ...names }, contextWith(null));
  await insertTrips(pool, [opened]);

  let { record } = opened;
  for (const move of moves) {
    time += move.wait;
    try {
      const outcome = applyCommand(
        record,
        commandFor(record, move, dock.id),
        contextWith(move.limit),
      );
      if (outcome.changed) await storeOutcome(pool, outcome);
      ({ record } = outcome);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return record;
};
