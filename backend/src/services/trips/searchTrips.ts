import { invalidInput, type Page, type Trip } from '@outgate/domain';
import { idField, instantField, type tripSearchSchema } from '@outgate/domain/schemas';
import * as z from 'zod';
import type { Parts } from '../../core/parts.ts';
import { findTrips, type TripPosition } from '../../repositories/tripSearch.ts';
import { requireCenter, type Caller } from '../access.ts';

const cursorParts = z.tuple([instantField('Cursor'), idField('Cursor')]);

const cursorAt = ({ planned_load_at, id }: TripPosition) => `${planned_load_at}_${id}`;

const positionOf = (cursor: string): TripPosition => {
  const { data } = cursorParts.safeParse(cursor.split('_'));
  if (!data) throw invalidInput({ cursor: 'Cursor must come from an earlier page' });
  const [planned_load_at, id] = data;
  return { planned_load_at, id };
};

export const searchTrips = async (
  { pool }: Pick<Parts, 'pool'>,
  caller: Caller,
  { center, cursor, limit, ...filter }: z.output<typeof tripSearchSchema>,
): Promise<Page<Trip>> => {
  // One trip more than a page shows whether another page follows.
  const found = await findTrips(pool, requireCenter(caller, center), {
    ...filter,
    after: cursor ? positionOf(cursor) : undefined,
    limit: limit + 1,
  });
  const last = found.length > limit && found[limit - 1];
  return { items: found.slice(0, limit), next_cursor: last ? cursorAt(last) : null };
};
