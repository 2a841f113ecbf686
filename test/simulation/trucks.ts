import { hasReached, isOpen, stepOf } from '@outgate/domain';

/** Where a truck really is. `trip.stage` is the last step that really happened, whatever has synced. */
export const newTruck = (plate: string) => ({ plate, inside: false, dock: null, trip: null });

/**
 * All that a truck could do next. Each move changes its true place, and gives the event that a guard
 * records of it. A move with no `trip` is recorded with none.
 */
export const movesOf = ({ world, server, center, docks, trucks }, truck) => {
  const { plate, inside, dock, trip } = truck;
  const stored = (other) => other.trip && server.records.trips.get(other.trip.id).trip;
  const isCancelled = (other) => stored(other)?.status === 'cancelled';
  const seen = { unit_plate: plate };
  const move = (type_key, place, fields = {}) => {
    const event = { trip: place.trip ?? trip, type_key, ...fields };
    if (stepOf(type_key)) event.trip.stage = stepOf(type_key).to;
    Object.assign(truck, place);
    return event;
  };
  const gone = { inside: false, dock: null };

  const arrive = (unit_plate, fields?) => async () => {
    const { id } = await server.makeTrip(center, { unit_plate });
    return move('arrival', { inside: true, dock: null, trip: { id } }, fields);
  };
  const withNoLoad = {
    arrives: arrive(plate),
    // The plan names another truck, which may be in the yard too.
    arrivesUnplanned: arrive(world.oneOf(trucks.filter((other) => other !== truck)).plate, {
      seen,
    }),
    ...(inside
      ? {
          leavesByPlate: () => move('gate:exit', { ...gone, trip: null }, { trip: null, seen }),
          visitorStays: () => move('yard:present', {}, { trip: null, seen }),
        }
      : { visits: () => move('gate:entry', { inside: true, trip: null }, { trip: null, seen }) }),
  };
  if (!trip) {
    const unfit = trucks.find((other) => other.trip?.turnedAway && isOpen(stored(other).status));
    const replaces = () => {
      const taken = Object.assign(unfit.trip, { turnedAway: false });
      unfit.trip = null;
      return move('gate:entry', { inside: true, trip: taken }, { seen });
    };
    return { ...withNoLoad, ...(unfit && { replaces }) };
  }

  const comesBack = () => {
    trip.turnedAway = false;
    return move('gate:entry', { inside: true }, { seen });
  };
  const comingsAndGoings = {
    ...(inside ? { leaves: () => move('gate:exit', gone) } : { comesBack }),
    ...(dock && { leavesDock: () => move('dock:left', { dock: null }) }),
  };
  if (isCancelled(truck)) {
    // Where the arrival never reached the trip, the unit is a visitor.
    if (stored(truck).cancelled_from === 'assigned') return withNoLoad;
    const cancelledStays = () => move('yard:present', {});
    return { ...withNoLoad, ...comingsAndGoings, ...(inside && { cancelledStays }) };
  }
  if (!inside || world.chance(0.2)) return comingsAndGoings;

  const holderOf = (place) => trucks.find((other) => other.dock === place);
  const free = world.oneOf(docks.filter((place) => !holderOf(place)));
  const idle = trucks.find((other) => other.dock && isCancelled(other));
  const startAt = (place) => move('loading_start', { dock: place }, { dock_id: place.id });
  // Nobody records that the cancelled unit made way.
  const takesDock = () => {
    const place = idle.dock;
    idle.dock = null;
    return startAt(place);
  };
  const isTurnedAway = () => {
    trip.turnedAway = true;
    return move('gate:exit', gone, { turned_away: true });
  };
  if (trip.stage === 'arrived') {
    return {
      isTurnedAway,
      ...(free && { isSent: () => move('dock_assigned', { dock: free }, { dock_id: free.id }) }),
      ...((dock ?? free) && { startsLoading: () => startAt(dock ?? free) }),
      ...(idle && { takesDock }),
    };
  }
  const seal_no = 'S-1';
  if (trip.stage === 'loading') {
    return { endsLoading: () => move('loading_end', {}, { seal_no, pallet_count: 22 }) };
  }
  return hasReached(stored(truck).status, 'billed')
    ? { departs: () => move('departure', { ...gone, trip: null }, { seal_no }) }
    : {};
};
