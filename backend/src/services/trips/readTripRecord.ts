import { requireVisible, type Caller, type TripRecord } from '@outgate/domain';
import type { Dependencies } from '../../core/dependencies.ts';
import { findTripRecord } from '../../repositories/tripRecords.ts';

export const readTripRecord = async (
  { pool }: Pick<Dependencies, 'pool'>,
  caller: Caller,
  tripId: string,
): Promise<TripRecord> => {
  const record = await findTripRecord(pool, tripId);
  const found = record && { record, center_id: record.trip.center_id };
  return requireVisible(caller, found, 'Trip').record;
};
