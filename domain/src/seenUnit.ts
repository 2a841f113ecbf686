import { LIMITS } from './limits.ts';
import type { SeenUnit, Trip } from './model.ts';
import { PLAN_FIELDS, planFacts, type PlanKey } from './planFields.ts';
import type { FieldProblems } from './refusal.ts';
import { nameKey, textProblem } from './text.ts';

/** The parts of a plan that the gate can see for itself. */
export const SEEN_KEYS = ['unit_plate', 'trailer_no', 'driver_name'] as const;

export type SeenKey = (typeof SEEN_KEYS)[number];

type Unit = Pick<Trip, SeenKey>;

export const PLATE_PATTERN = /^[A-Z0-9-]{5,10}$/;
export const BAD_PLATE = 'Plate must be 5 to 10 letters, digits or hyphens';

const partsOf = (seen: SeenUnit | null | undefined) =>
  SEEN_KEYS.flatMap((key) => {
    const value = seen?.[key];
    const { label, shortLabel = label } = PLAN_FIELDS[key];
    return value ? [{ key, label: shortLabel, value }] : [];
  });

/** Several sightings as one, in which the later overrule the earlier. Null if nothing was seen. */
export const mergeSeen = (
  ...sightings: (SeenUnit | null | undefined)[]
): Partial<Record<SeenKey, string>> | null => {
  const parts = sightings.flatMap(partsOf);
  return parts.length > 0 ? Object.fromEntries(parts.map(({ key, value }) => [key, value])) : null;
};

/** A trip's plate, trailer and driver as they were seen, or else as they were planned. */
export const unitOf = (trip: Unit & Pick<Trip, 'seen'>): Unit => ({
  unit_plate: plateOf(trip),
  trailer_no: trip.seen?.trailer_no ?? trip.trailer_no,
  driver_name: trip.seen?.driver_name ?? trip.driver_name,
});

export const plateOf = (trip: Pick<Trip, 'unit_plate' | 'seen'>) =>
  trip.seen?.unit_plate ?? trip.unit_plate;

/** The plates that a trip is found by. */
export const platesOf = (trip: Pick<Trip, 'unit_plate' | 'seen'>) => [
  ...new Set([trip.unit_plate, plateOf(trip)]),
];

/** What was seen that differs from the plan in more than its spelling. */
export const notAsPlanned = (plan: Unit, seen: SeenUnit | null | undefined) =>
  partsOf(seen)
    .map((part) => ({ ...part, planned: plan[part.key] }))
    .filter(({ value, planned }) => nameKey(value) !== nameKey(planned ?? ''));

/** A trip's plan as people read it, in which what was seen leads and has the plan beside it. */
export const seenFacts = (trip: Trip, timezone: string) => {
  const facts: Record<PlanKey, { label: string; value: string | null; detail?: string }> =
    planFacts(trip, timezone);
  for (const { key, label, value, planned } of notAsPlanned(trip, trip.seen)) {
    facts[key] = { label, value, detail: `Planned: ${planned ?? 'none'}` };
  }
  return facts;
};

/** `Plate XYZ-987, Driver Ana Ruiz` */
export const seenText = (seen: SeenUnit) =>
  partsOf(seen)
    .map(({ label, value }) => `${label} ${value}`)
    .join(', ');

/** Each part is held to the rule that it has in a plan. */
export const seenProblems = (seen: SeenUnit | null): FieldProblems =>
  Object.fromEntries(
    partsOf(seen).flatMap(({ key, value }) => {
      const problem =
        key === 'unit_plate'
          ? !PLATE_PATTERN.test(value) && BAD_PLATE
          : textProblem(PLAN_FIELDS[key].label, value, LIMITS.nameLength);
      return problem ? [[key, problem]] : [];
    }),
  );
