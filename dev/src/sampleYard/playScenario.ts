import {
  MINUTE,
  instantAt,
  localDay,
  startingRulesOf,
  type Center,
  type Dock,
  type Trip,
} from '@outgate/domain';
import type { NewEvent, NewYardEvent } from '@outgate/domain/schemas';
import type { CallsAt, YardHost } from './host.ts';
import type { Scenario, Variation } from './scenarios.ts';

/** A center and the people who work its trips. */
export interface Crew {
  host: YardHost;
  center: Center;
  docks: Dock[];
  traffic: CallsAt;
  operations: CallsAt;
  supervisor: CallsAt;
}

/** An action with its time, and the variation that it belongs to if it is not routine. */
type TimedAction = [
  time: number,
  act: (time: number) => Promise<{ trip: Trip }>,
  variation?: Variation,
];

/** Photos take most of the time, so routine trips share one small picture for each carrier. */
const SHARED_PHOTO = { unit_plate: '', seal_no: null, width: 320 };

const OTHER_UNIT = { unit_plate: '07-ZH-4T', driver_name: 'Lidia Carranza' };

const checksFailing = (failed?: string) =>
  startingRulesOf('inspection').checklist.map((item) => ({ item, passed: item !== failed }));

export const assign = async ({ center, traffic }: Crew, scenario: Scenario) => {
  const { tardiness, ...unit } = scenario.unit;
  const { trip } = await traffic(scenario.reached.assigned).createTrip({
    ...unit,
    center_id: center.id,
    destination: scenario.route.destination,
    planned_load_at: instantAt(scenario.plannedAt),
    notes:
      scenario.route.currency === 'USD' ? 'Export load. Customs papers go with the driver.' : null,
  });
  return trip;
};

/** Records the steps of an assigned trip's scenario that fall before `now`. */
export const playScenario = async (crew: Crew, scenario: Scenario, trip: Trip, now: number) => {
  const { host, center, docks, traffic, operations, supervisor } = crew;
  const { assigned, arrived, loading, loaded, billed, departed } = scenario.reached;
  const serial = Number(trip.code.split('-')[1]);
  const dock = (offset = 0) => ({
    dock_id: docks[(scenario.dockNumber + offset) % docks.length]?.id,
  });
  const seal = (offset = 0) => ({ seal_no: `S-${470_000 + serial * 7 + offset}` });
  const outgoing = seal(
    scenario.variation === 'sealReplaced' || scenario.variation === 'wrongSeal' ? 3 : 0,
  );
  const amount_minor = scenario.route.rate * scenario.pallets * 116;

  const event = (type_key: string, fields: Partial<NewEvent>) => (time: number) =>
    operations(time).recordEvent({
      id: host.newId(),
      trip_id: trip.id,
      trip_version: trip.version,
      type_key,
      ...fields,
    });

  const photographed = (type_key: string, seal_no: string | null) => async (time: number) => {
    const photo = {
      id: host.newId(),
      trip_id: trip.id,
      file: await host.photoOf({
        ...scenario.unit,
        ...(scenario.isPaused ? { seal_no } : SHARED_PHOTO),
      }),
    };
    const { path } = await operations(time).uploadPhoto(photo);
    const seen = type_key === 'arrival' && scenario.variation === 'otherUnit' ? OTHER_UNIT : null;
    return event(type_key, { seal_no, seen, photo_paths: [path] })(time);
  };

  const startAtWrongDock = async (time: number) => {
    const mistake = await event('loading_start', dock(1))(time);
    return operations(time + 2 * MINUTE).voidEvent(mistake.event.id, 'Picked the wrong dock');
  };

  let billingId = '';
  const bill = async (time: number) => {
    const receipt = await traffic(time).recordBilling(trip.id, {
      document_no: `F${center.code}-${20_000 + serial}`,
      amount_minor: scenario.variation === 'billingTypo' ? amount_minor * 10 : amount_minor,
      currency: scenario.route.currency,
      document_date: localDay(instantAt(time), center.timezone),
    });
    billingId = receipt.event.id;
    return receipt;
  };

  const changeDriver = (time: number) =>
    traffic(time).editTrip(trip.id, { version: trip.version, driver_name: 'Óscar Benavides' });
  const cancel = (time: number) =>
    traffic(time).cancelTrip(trip.id, 'The customer moved the order');
  const correctBill = (time: number) =>
    traffic(time).correctBilling(trip.id, { amount_minor, reason: 'Typed one zero too many' });

  const voidBill = (time: number) =>
    supervisor(time).voidEvent(billingId, 'Made out to another customer');

  const arrive = scenario.isPaused ? photographed('arrival', null) : event('arrival', {});
  const actions: TimedAction[] = [
    [assigned + 15 * MINUTE, changeDriver, 'driverChanged'],
    [assigned + 40 * MINUTE, cancel, 'cancelled'],
    [arrived, arrive],
    [arrived + 4 * MINUTE, event('inspection', { checks: checksFailing() }), 'inspected'],
    [
      arrived + 4 * MINUTE,
      event('inspection', { checks: checksFailing('Floor'), note: 'Oil by the doors' }),
      'failedCheck',
    ],
    [
      arrived + 5 * MINUTE,
      event('gate:exit', { turned_away: true, note: 'Two bald tires' }),
      'turnedAway',
    ],
    [arrived + 5 * MINUTE, event('gate:exit', { note: 'Gone to refuel' }), 'cameBack'],
    [arrived + 35 * MINUTE, event('gate:entry', {}), 'cameBack'],
    [arrived + 6 * MINUTE, event('dock_assigned', dock()), 'dispatched'],
    [loading - 3 * MINUTE, startAtWrongDock, 'wrongDock'],
    [loading, event('loading_start', dock())],
    [
      loading + 20 * MINUTE,
      event('incident', { note: 'A pallet tipped over. Restacked' }),
      'damage',
    ],
    [loading + 20 * MINUTE, cancel, 'cancelledAtDock'],
    [loaded, event('loading_end', { ...seal(), pallet_count: scenario.pallets })],
    [
      loaded + 8 * MINUTE,
      event('seal_replaced', { ...outgoing, note: 'Reopened to recount' }),
      'sealReplaced',
    ],
    [loaded + 10 * MINUTE, event('dock:left', {}), 'leftDock'],
    [loaded + 15 * MINUTE, event('gate:exit', { note: 'To the public scale' }), 'leftLoaded'],
    [billed, bill],
    [departed, photographed('departure', outgoing.seal_no)],
    [departed + MINUTE, voidBill, 'billingVoided'],
    [departed + 45 * MINUTE, correctBill, 'billingTypo'],
  ];

  for (const [time, act, variation = scenario.variation] of actions) {
    if (variation !== scenario.variation) continue;
    if (time > now || trip.status === 'cancelled') break;
    ({ trip } = await act(time));
    // Traffic has seen to the flags of all but the paused trips.
    for (const { event_id } of scenario.isPaused ? [] : trip.flags) {
      ({ trip } = await traffic(time).clearFlag(event_id, 'Settled with the carrier'));
    }
  }
};

/** A visitor who is still inside, and an incident that belongs to no trip. */
export const playYardEvents = async ({ host, center, operations }: Crew, now: number) => {
  const record = (minutesAgo: number, event: Omit<NewYardEvent, 'id' | 'center_id'>) =>
    operations(now - minutesAgo * MINUTE).recordYardEvent({
      ...event,
      id: host.newId(),
      center_id: center.id,
    });
  await record(200, { type_key: 'incident', note: 'The fence is cut behind the trailer lot' });
  await record(55, {
    type_key: 'gate:entry',
    seen: { unit_plate: 'JV-48-203', driver_name: 'Abel Murillo' },
    note: 'Delivering empty pallets',
  });
};
