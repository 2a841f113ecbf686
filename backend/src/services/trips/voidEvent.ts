import { requireVisible, type Caller, type CommandInput } from '@outgate/domain';
import { findEventPlace } from '../../repositories/tripRecords.ts';
import { changeTrip, type TripDependencies } from './changeTrip.ts';

export const voidEvent = async (
  deps: TripDependencies,
  caller: Caller,
  input: CommandInput<'voidEvent'>,
) => {
  const { trip_id } = requireVisible(caller, await findEventPlace(deps.pool, input.id), 'Event');
  return changeTrip(deps, caller, trip_id, { kind: 'voidEvent', input });
};
