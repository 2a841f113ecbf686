import type { Trip, TripEvent, User } from './model.ts';
import { isOpen } from './statuses.ts';
import { matchKey } from './text.ts';

type Seals = Pick<Trip, 'seal_no' | 'expected_seal' | 'seal_mismatch'>;

export const NO_SEALS: Seals = { seal_no: null, expected_seal: null, seal_mismatch: false };

/** Whether a unit is leaving with another seal than it should. With none on record, it is not. */
export const sealDiffers = (expected: string | null, outgoing: string | null) =>
  expected !== null && outgoing !== null && matchKey(expected) !== matchKey(outgoing);

/** The seal that is kept from this person, who has to read it off the unit as it leaves. */
export const sealHiddenFrom = ({ role }: Pick<User, 'role'>, trip: Trip) =>
  role === 'operations' && isOpen(trip.status) ? trip.expected_seal : null;

/** The seals of a unit in the yard, after one more event. From loading end on, one is expected. */
export const sealsAfter = (
  seals: Seals,
  { type_key, seal_no }: Pick<TripEvent, 'type_key' | 'seal_no'>,
): Seals => {
  if (!seal_no) return seals;
  switch (type_key) {
    case 'arrival':
    case 'seal_replaced':
      return { ...seals, seal_no, expected_seal: seals.expected_seal && seal_no };
    case 'loading_end':
      return { ...seals, seal_no, expected_seal: seal_no };
    case 'departure':
      return { ...seals, seal_no, seal_mismatch: sealDiffers(seals.expected_seal, seal_no) };
    default:
      return seals;
  }
};
