import { MINUTE, instantAt, localDay, type Center, type Dock, type Trip } from '@outgate/domain';
import type { NewEvent } from '@outgate/domain/schemas';
import type { CallsAt, YardHost } from './host.ts';
import type { Scenario, Variation } from './scenarios.ts';

/** A center and the people who work its trips. */
export interface Crew {
  host: YardHost;
  center: Center;
  docks: Dock[];
  traffic: CallsAt;
  operations: CallsAt;
}

/** An action with its time, and the variation that it belongs to if it is not routine. */
type TimedAction = [
  time: number,
  act: (time: number) => Promise<{ trip: Trip }>,
  variation?: Variation,
];

const SHARED_PHOTO = { unit_plate: '', seal_no: null, width: 320 };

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
  const { host, center, docks, traffic, operations } = crew;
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
        ...(scenario.hasOwnPhotos ? { seal_no } : SHARED_PHOTO),
      }),
    };
    const { path } = await operations(time).uploadPhoto(photo);
    return event(type_key, { seal_no, photo_paths: [path] })(time);
  };

  const startAtWrongDock = async (time: number) => {
    const mistake = await event('loading_start', dock(1))(time);
    return operations(time + 2 * MINUTE).voidEvent(mistake.event.id, 'Picked the wrong dock');
  };

  const bill = (time: number) =>
    traffic(time).recordBilling(trip.id, {
      document_no: `F${center.code}-${20_000 + serial}`,
      amount_minor: scenario.variation === 'billingTypo' ? amount_minor * 10 : amount_minor,
      currency: scenario.route.currency,
      document_date: localDay(instantAt(time), center.timezone),
    });

  const changeDriver = (time: number) =>
    traffic(time).editTrip(trip.id, { version: trip.version, driver_name: 'Óscar Benavides' });
  const cancel = (time: number) =>
    traffic(time).cancelTrip(trip.id, 'The customer moved the order');
  const correctBill = (time: number) =>
    traffic(time).correctBilling(trip.id, { amount_minor, reason: 'Typed one zero too many' });

  const arrive = scenario.hasOwnPhotos ? photographed('arrival', null) : event('arrival', {});
  const actions: TimedAction[] = [
    [assigned + 15 * MINUTE, changeDriver, 'driverChanged'],
    [assigned + 40 * MINUTE, cancel, 'cancelled'],
    [arrived, arrive],
    [
      arrived + 4 * MINUTE,
      event('inspection', { note: 'Floor dry, tires and lights good' }),
      'inspected',
    ],
    [arrived + 6 * MINUTE, event('dock_assigned', dock()), 'dispatched'],
    [loading - 3 * MINUTE, startAtWrongDock, 'wrongDock'],
    [loading, event('loading_start', dock())],
    [
      loading + 20 * MINUTE,
      event('incident', { note: 'A pallet tipped over. Restacked' }),
      'damage',
    ],
    [loaded, event('loading_end', { ...seal(), pallet_count: scenario.pallets })],
    [
      loaded + 8 * MINUTE,
      event('seal_replaced', { ...outgoing, note: 'Reopened to recount' }),
      'sealReplaced',
    ],
    [billed, bill],
    [departed, photographed('departure', outgoing.seal_no)],
    [departed + 45 * MINUTE, correctBill, 'billingTypo'],
  ];

  for (const [time, act, variation = scenario.variation] of actions) {
    if (time > now || trip.status === 'cancelled') return;
    if (variation === scenario.variation) ({ trip } = await act(time));
  }
};
