import assert from 'node:assert/strict';
import { isOpen } from '@outgate/domain';
import { awaitingDecision, nextStep, saveEvent, sendAgain } from './people.ts';

/** Enough for each step to be taken over, retried at a new version, and retried at a new time. */
const TURNS = 20;

/**
 * Whoever holds a phone takes each of its trips to the end through what the screens offer. Nothing
 * is discarded or typed again, and nobody else signs in. Throws if a trip cannot be finished.
 */
export const finishTrips = async (yard, phone) => {
  const { world, server, ledger } = yard;
  const openTrips = () =>
    [...phone.trips.keys()]
      .map((id) => server.records.trips.get(id).trip)
      .filter(({ status }) => isOpen(status));

  const advance = async (trip) => {
    const step = nextStep(trip.status);
    if (!step) return ledger.coordinatorWrote(await server.advanceTrip(trip, 'billed'));
    phone.hear(trip);
    const saved = phone.opsOf(trip.id).filter(({ payload }) => payload.type_key === step);
    const isOffered = nextStep(phone.shown(trip).status) === step;
    if (isOffered && saved.length === 0) return saveEvent(yard, phone, trip, step);
    const unsent = phone.opsOf(trip.id).filter(({ state }) => state === 'pending');
    const [undecided] = awaitingDecision(phone, [...saved, ...unsent]);
    return undecided && sendAgain(yard, phone, undecided);
  };

  for (let turn = 0; turn < TURNS && openTrips().length > 0; turn++) {
    for (const trip of openTrips()) world.after(0, () => advance(trip));
    await world.run(2);
  }
  const [left] = openTrips();
  assert(!left, `the last person on a phone cannot take a trip past ${left?.status}`);
};
