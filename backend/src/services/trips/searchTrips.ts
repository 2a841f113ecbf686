import { requireCenter, type Caller, type Page, type Trip } from '@outgate/domain';
import { idField, instantField, type tripSearchSchema } from '@outgate/domain/schemas';
import * as z from 'zod';
import type { Dependencies } from '../../core/dependencies.ts';
import { findTrips, type TripPosition } from '../../repositories/tripSearch.ts';
import { readPage, invalidCursor } from '../paging.ts';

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
): Promise<Page<Trip>> => {
  const place = requireCenter(caller, center);
  const after = cursor ? positionOf(cursor) : undefined;
  const find = (count: number) => findTrips(pool, place, { ...filter, after, limit: count });
  return readPage(limit, find, cursorAt);
};
