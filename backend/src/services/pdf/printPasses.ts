import {
  countText,
  dayText,
  LIMITS,
  Refusal,
  requireCenter,
  requireVisible,
  type Caller,
  type Center,
  type Day,
  type Trip,
} from '@outgate/domain';
import type { Dependencies } from '../../core/dependencies.ts';
import { findTrip, findTripsLoadingOn } from '../../repositories/trips.ts';
import { print, type Drawing } from './document.ts';
import { drawCutLine, drawGatePass, PASS_HEIGHT } from './gatePass.ts';

type PassDependencies = Pick<Dependencies, 'pool' | 'clock'>;

const passesFor = (center: Center, trips: Trip[]): Drawing =>
  function* (doc) {
    for (const [index, trip] of trips.entries()) {
      if (index % 2 === 0) drawCutLine(doc.addPage());
      else doc.translate(0, PASS_HEIGHT);
      drawGatePass(doc, center, trip);
      yield;
    }
  };

export const printPass = async (
  { pool, clock }: PassDependencies,
  caller: Caller,
  tripId: string,
) => {
  const trip = requireVisible(caller, await findTrip(pool, tripId), 'Trip');
  const center = requireCenter(caller, trip.center_id);
  return print({ title: `Gate pass ${trip.code}`, now: clock.now() }, passesFor(center, [trip]));
};

export const printDayPasses = async (
  { pool, clock }: PassDependencies,
  caller: Caller,
  centerId: string,
  day: Day,
) => {
  const center = requireCenter(caller, centerId);
  const trips = await findTripsLoadingOn(pool, center, day, LIMITS.passesPerPdf + 1);
  if (trips.length > LIMITS.passesPerPdf) {
    throw new Refusal(
      'too_large',
      `One PDF can have at most ${countText(LIMITS.passesPerPdf)} passes`,
    );
  }
  if (trips.length === 0) {
    throw new Refusal('not_found', `No open trip is planned to load on ${dayText(day)}`);
  }
  const title = `Gate passes ${center.code} ${day}`;
  return print({ title, now: clock.now() }, passesFor(center, trips));
};
