import { requireVisible, type Caller, type CommandInput } from '@outgate/domain';
import { findEventPlace } from '../../repositories/tripRecords.ts';
import { changeTrip, type TripParts } from './changeTrip.ts';

export const voidEvent = async (
  parts: TripParts,
  caller: Caller,
  input: CommandInput<'voidEvent'>,
) => {
  const { trip_id } = requireVisible(caller, await findEventPlace(parts.pool, input.id), 'Event');
  return changeTrip(parts, caller, trip_id, { kind: 'voidEvent', input });
};
