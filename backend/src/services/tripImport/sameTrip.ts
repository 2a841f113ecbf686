import type { ListedTrip } from '@outgate/domain';
import { plain } from './cells.ts';

/** A list gives times to the minute. */
export const minuteOf = ({ planned_load_at }: ListedTrip) => planned_load_at.slice(0, 16);

const lettersOf = (text: string) => plain(text).replace(/[\p{P}\s]/gu, '');

const outlineOf = (trip: ListedTrip) =>
  [lettersOf(trip.unit_plate), lettersOf(trip.destination), minuteOf(trip)].join('\n');

/** Knows a trip again by its code or, when it has none, by its plate, destination and time. */
export const tripRegister = <Entry>() => {
  const entries = new Map<string, Entry>();
  return {
    find: (trip: ListedTrip) => entries.get(trip.code ?? outlineOf(trip)),
    add(trip: ListedTrip, entry: Entry) {
      if (trip.code) entries.set(trip.code, entry);
      entries.set(outlineOf(trip), entry);
    },
  };
};
