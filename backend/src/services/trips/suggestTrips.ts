import { requireCenter, type Caller } from '@outgate/domain';
import type { Dependencies } from '../../core/dependencies.ts';
import { findRecentPlans } from '../../repositories/trips.ts';

/** A few days at a busy center, which is enough to include its regular trips. */
const RECENT_TRIPS = 300;

export const suggestTrips = (
  { pool }: Pick<Dependencies, 'pool'>,
  caller: Caller,
  centerId: string,
) => findRecentPlans(pool, requireCenter(caller, centerId).id, RECENT_TRIPS);
