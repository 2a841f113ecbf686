import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { Unreachable } from '@outgate/mobile/src/api/Unreachable.ts';
import { eventFor, BILLING_FIELDS, picture, PLAN } from '../../backend/test/testTrips.ts';

const PHONES = 4;

/** Phones that take trip after trip through the yard, and note all that the server acknowledges. */
export const steadyWriters = (yard, dock, signal: AbortSignal) => {
  const acknowledged = { trips: [], events: [], photos: [] };
  const tally = { retries: 0 };
  let working = true;

  /** A fault may only ever look like an outage. Any other refusal fails the run. */
  const insist = async (call, ...input) => {
    for (; ; tally.retries++) {
      try {
        return await call(...input);
      } catch (error) {
        if (!(error instanceof Unreachable) && error.code !== 'unavailable') throw error;
        await pause(100, undefined, { signal });
      }
    }
  };

  const upload = async (trip) => {
    const id = randomUUID();
    // Its width tells it from the others.
    const width = 20 + (Number.parseInt(id.slice(0, 4), 16) % 500);
    const file = new Blob([await picture(width, 20).jpeg().toBuffer()]);
    const { path } = await insist(yard.uploadPhoto, { id, trip_id: trip.id, file });
    acknowledged.photos.push({ id, path, width });
    return path;
  };

  const keep = ({ trip, event }) => {
    acknowledged.events.push(event);
    return trip;
  };

  const record = async (trip, typeKey, fields = {}) => {
    const event = eventFor(trip, typeKey, { ...fields, photo_paths: [await upload(trip)] });
    return keep(await insist(yard.recordEvent, event));
  };

  const phone = async () => {
    while (working) {
      const plan = { ...PLAN, id: randomUUID(), center_id: dock.center_id };
      let { trip } = await insist(yard.createTrip, plan);
      // These two race, so that faults also find writers waiting for their turn.
      [trip] = await Promise.all([record(trip, 'arrival'), record(trip, 'inspection')]);
      trip = await record(trip, 'loading_start', { dock_id: dock.id });
      trip = await record(trip, 'loading_end', { pallet_count: 22, seal_no: 'S-1' });
      trip = keep(
        await insist(yard.recordBilling, trip.id, { ...BILLING_FIELDS, id: randomUUID() }),
      );
      acknowledged.trips.push(await record(trip, 'departure', { seal_no: 'S-1' }));
    }
  };

  return {
    acknowledged,
    tally,
    /** Settles once they have been stopped and have finished the trips in hand, or one has failed. */
    finished: Promise.all(Array.from({ length: PHONES }, phone)),
    stop: () => void (working = false),
  };
};
