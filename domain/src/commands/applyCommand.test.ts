import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  agent,
  minute,
  otherAgent,
  supervisor,
  traffic,
  tripUnderTest,
} from '../../test/tripUnderTest.ts';
import { Refusal } from '../refusal.ts';

// The rules again, as plain tables, so that a slip in the real ones cannot hide here.
const WAY = ['assigned', 'arrived', 'loading', 'loaded', 'billed', 'departed'];
const WAY_EVENTS = [
  'trip_assigned',
  'arrival',
  'loading_start',
  'loading_end',
  'billing',
  'departure',
];
const GATE_EVENTS = ['arrival', 'dock_assigned', 'loading_start', 'loading_end', 'departure'];

const rarely = (arbitrary) =>
  fc.oneof({ arbitrary, weight: 1 }, { arbitrary: fc.constant(undefined), weight: 4 });

const moves = fc.array(
  fc.record({
    kind: fc.constantFrom(
      ...Array(8).fill('next'),
      'any',
      'any',
      'any',
      'void',
      'void',
      'void',
      'edit',
      'correct',
      'rebill',
      'rebill',
      'rebill',
      'cancel',
    ),
    actor: fc.constantFrom(supervisor, supervisor, supervisor, traffic, agent, otherAgent),
    wait: fc.nat(100),
    pick: fc.nat(8),
    backdate: rarely(fc.integer({ min: -5, max: 1500 })),
    flaw: rarely(
      fc.constantFrom(
        { pallet_count: 0 },
        { seal_no: null },
        { photo_paths: [] },
        { dock_id: null },
        { trip_version: 1 },
      ),
    ),
  }),
  { maxLength: 30, size: 'max' },
);

const play = (trip, clock, { kind, actor, pick, backdate, flaw }) => {
  const { events, billing } = trip.record;
  const add = (key) =>
    trip.add(
      key,
      { ...(key !== 'billing' && flaw), occurred_at: minute(clock - (backdate ?? 0)) },
      actor,
    );
  const plays = {
    next: () => add(WAY_EVENTS[WAY.indexOf(trip.trip.status) + 1] ?? 'note'),
    any: () => add([...GATE_EVENTS, 'billing', 'note', 'incident', 'seal_replaced'][pick]),
    void: () => trip.void(events.at(-1 - (Math.floor(pick / 3) % events.length)), actor),
    edit: () =>
      trip.apply('editTrip', { version: trip.trip.version, carrier: `Line ${pick}` }, actor),
    correct: () => trip.apply('correctBilling', { amount_minor: pick + 1, reason: 'Typo' }, actor),
    rebill: () => (billing ? trip.void(billing, actor) : add('billing')),
    cancel: () => pick < 3 && trip.cancel(actor),
  };
  try {
    plays[kind]();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
};

/** The rules that a step broke, by name. */
const brokenRules = (before, after, { kind, actor }, now) => {
  const [was, is] = [before.trip, after.trip];
  const moved = WAY.indexOf(is.status) - WAY.indexOf(was.status);
  const cancelled = is.status === 'cancelled';
  const live = after.events.filter((event) => !event.voided);
  const steps = live
    .map((event) => ({ at: event.occurred_at, step: WAY_EVENTS.indexOf(event.type_key) }))
    .sort((a, b) => a.at.localeCompare(b.at) || a.step - b.step)
    .flatMap(({ step }) => (step >= 0 ? step : []));
  const earlier = (event) => before.events.find(({ id }) => id === event.id);
  const added = after.events.find((event) => !earlier(event));
  const voided = after.events.find((event) => event.voided && !earlier(event).voided);
  const replaces = added?.type_key === 'billing' && moved === 0;
  const edited = is.carrier !== was.carrier;
  const trafficWork = added?.type_key === 'billing' || after.changes.length > before.changes.length;
  const all = (key, holds) => live.filter((event) => event.type_key === key).every(holds);

  const rules = {
    'cancelled is final': was.status !== 'cancelled' || cancelled,
    'departed is left only by a void': was.status !== 'departed' || moved === 0 || kind === 'void',
    'forward is one step, by its event':
      moved <= 0 || (moved === 1 && added?.type_key === WAY_EVENTS[WAY.indexOf(is.status)]),
    'back is by a void, to the last live step':
      cancelled || moved >= 0 || (!!voided && is.status === WAY[steps.at(-1) ?? 0]),
    'live steps are in order, once each': steps.every(
      (step, at) => at === 0 || step > steps[at - 1],
    ),
    'no live step is ahead of the status':
      cancelled || steps.every((step) => step <= WAY.indexOf(is.status)),
    'no event is removed, retimed or unvoided': before.events.every((old) =>
      after.events.some(
        (e) => e.id === old.id && e.occurred_at === old.occurred_at && e.voided >= old.voided,
      ),
    ),
    'a billing that moves nothing has a voided one’s time':
      !replaces || before.events.some((e) => e.billing && e.occurred_at === added.occurred_at),
    'no other event is in the future or over a day old':
      !added ||
      replaces ||
      (added.occurred_at <= now && Date.parse(now) - Date.parse(added.occurred_at) <= 86_400_000),
    'Traffic stays off the gate':
      actor.role !== 'traffic' || !GATE_EVENTS.includes(added?.type_key),
    'Operations neither plans nor bills': actor.role !== 'operations' || !trafficWork,
    'a void is by a supervisor, or its author within 30 minutes':
      !voided ||
      actor.role === 'supervisor' ||
      (voided.recorded_by === actor.id &&
        Date.parse(now) - Date.parse(voided.captured_at) <= 1_800_000),
    'edits stop once loading starts': !edited || WAY.slice(0, 2).includes(was.status),
    'version counts status changes and edits':
      is.version - was.version === Number(edited || is.status !== was.status),
    'revision counts every write': is.revision - was.revision === Number(after !== before),
    'a unit loads at a dock': WAY.indexOf(is.status) < 2 || is.dock_id !== null,
    'loading ends with pallets and a seal': all(
      'loading_end',
      (e) => e.pallet_count >= 1 && e.seal_no,
    ),
    'a unit leaves with a seal and a photo': all(
      'departure',
      (e) => e.seal_no && e.photo_paths.length > 0,
    ),
    'the billing is the live one':
      after.billing?.id === live.find((e) => e.type_key === 'billing')?.id,
    'stage times are those of the live steps': WAY.every(
      (status, step) =>
        is[`${status}_at`] ===
        (live.find((e) => e.type_key === WAY_EVENTS[step])?.occurred_at ?? null),
    ),
  };
  return Object.keys(rules).filter((name) => !rules[name]);
};

test('no sequence of events, voids, edits and cancellations breaks a rule', () => {
  const seen = new Set();
  fc.assert(
    fc.property(moves, (sequence) => {
      const trip = tripUnderTest();
      let clock = 0;
      for (const move of sequence) {
        const before = trip.record;
        const snapshot = JSON.stringify(before);
        play(trip.at((clock += move.wait)), clock, move);
        expect(brokenRules(before, trip.record, move, minute(clock))).toEqual([]);
        expect(JSON.stringify(before)).toBe(snapshot);
        seen.add(`${before.trip.status} to ${trip.trip.status}`);
        if (trip.record.billing && !before.billing) seen.add(`billed when ${before.trip.status}`);
      }
    }),
    { seed: 20270107, numRuns: 1000 },
  );

  // The sequences must get everywhere, or the rules above were never put to the test.
  for (const [step, status] of WAY.slice(0, -1).entries()) {
    expect(seen).toContain(`${status} to ${WAY[step + 1]}`);
    expect(seen).toContain(`${WAY[step + 1]} to ${status}`);
    expect(seen).toContain(`${status} to cancelled`);
  }
  expect(seen).toContain('billed when billed');
  expect(seen).toContain('billed when departed');
});
