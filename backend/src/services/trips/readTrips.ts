import {
  requireCenter,
  requireVisible,
  type Caller,
  type Page,
  type TripMatch,
  type TripRecord,
} from '@outgate/domain';
import { idField, instantField, type tripSearchSchema } from '@outgate/domain/schemas';
import * as z from 'zod';
import type { Dependencies } from '../../core/dependencies.ts';
import { findTripRecord } from '../../repositories/tripRecords.ts';
import { findRecentPlans } from '../../repositories/trips.ts';
import { findTrips, type TripPosition } from '../../repositories/tripSearch.ts';
import { readPage, invalidCursor } from '../paging.ts';

export const readTripRecord = async (
  { pool }: Pick<Dependencies, 'pool'>,
  caller: Caller,
  tripId: string,
): Promise<TripRecord> => {
  const record = await findTripRecord(pool, tripId);
  const found = record && { record, center_id: record.trip.center_id };
  return requireVisible(caller, found, 'Trip').record;
};

/** A few days at a busy center, which is enough to include its regular trips. */
const RECENT_TRIPS = 300;

export const suggestTrips = (
  { pool }: Pick<Dependencies, 'pool'>,
  caller: Caller,
  centerId: string,
) => findRecentPlans(pool, requireCenter(caller, centerId).id, RECENT_TRIPS);

const cursorParts = z.tuple([instantField('Cursor'), idField('Cursor')]);

const cursorAt = ({ planned_load_at, id }: TripPosition) => `${planned_load_at}_${id}`;

const positionOf = (cursor: string): TripPosition => {
  const { data } = cursorParts.safeParse(cursor.split('_'));
  if (!data) throw invalidCursor();
  const [planned_load_at, id] = data;
  return { planned_load_at, id };
};

export const searchTrips = async (
  { pool }: Pick<Dependencies, 'pool'>,
  caller: Caller,
  { center, cursor, limit, ...filter }: z.output<typeof tripSearchSchema>,
): Promise<Page<TripMatch>> => {
  const place = requireCenter(caller, center);
  const after = cursor ? positionOf(cursor) : undefined;
  const find = (count: number) => findTrips(pool, place, { ...filter, after, limit: count });
  return readPage(limit, find, cursorAt);
};
