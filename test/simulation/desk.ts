import { isOpen, isUnitMove } from '@outgate/domain';

/** Cancels unless that would refuse a step at a dock, after which nobody could know the unit's place. */
const cancel = async ({ world, server, desk, unsent, count }, truck) => {
  const trip = truck.trip && server.records.trips.get(truck.trip.id).trip;
  if (!trip || !isOpen(trip.status)) return;
  const waiting = [...unsent.values()].filter(({ trip_id }) => trip_id === trip.id);
  const survives = ({ type_key }) =>
    trip.status === 'assigned'
      ? type_key === 'arrival' && trip.revision === 1
      : isUnitMove(type_key);
  if (!waiting.every(survives)) return;

  const slipsOut = waiting.length === 0 && world.chance(0.2);
  if (slipsOut) Object.assign(truck, { inside: false, dock: null });
  await desk.cancelTrip(trip.id, 'Order withdrawn', !slipsOut);
  count(truck.dock ? 'cancelledAtDock' : 'cancelled');
};

/** Records that a truck left, or took a new trip to some dock, when it did no such thing. */
const makeMistake = async ({ world, server, desk, center, docks, mistakes }, { plate }) => {
  const newId = () => mistakes[mistakes.push(world.newId()) - 1];
  if (world.chance(0.5)) {
    const exit = { center_id: center.id, type_key: 'gate:exit', seen: { unit_plate: plate } };
    return desk.recordYardEvent({ ...exit, id: newId() });
  }
  const { id: trip_id } = await server.makeTrip(center, { unit_plate: plate });
  await desk.recordEvent({ id: newId(), trip_id, type_key: 'arrival', trip_version: 1 });
  const start = { type_key: 'loading_start', trip_version: 2, dock_id: world.oneOf(docks).id };
  return desk.recordEvent({ ...start, id: newId(), trip_id });
};

export const voidMistakes = async ({ desk, mistakes, count }) => {
  for (const id of mistakes.splice(0).reverse()) {
    await desk.voidEvent(id, 'Wrong unit').catch(() => desk.voidYardEvent(id, 'Wrong unit'));
    count('voided');
  }
};

/** What a supervisor does next, from a desk with a good line. */
export const deskActs = async (yard) => {
  const { world, server, trucks } = yard;
  for (const { trip } of server.records.trips.values()) {
    if (trip.status === 'loaded') await server.advanceTrip(trip, 'billed');
  }
  if (world.chance(0.25)) await cancel(yard, world.oneOf(trucks));
  else if (world.chance(0.1)) await makeMistake(yard, world.oneOf(trucks));
  else if (world.chance(0.2)) await voidMistakes(yard);
};
