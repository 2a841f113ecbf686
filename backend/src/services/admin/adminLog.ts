import { invalidInput, type AdminLogEntry, type Page } from '@outgate/domain';
import type { pageQuery } from '@outgate/domain/schemas';
import type * as z from 'zod';
import { listLogEntries } from '../../repositories/adminLog.ts';
import { requireCenter, type Caller } from '../access.ts';
import type { AdminParts } from './adminChange.ts';

export const readAdminLog = async (
  { pool }: AdminParts,
  caller: Caller,
  { center, cursor, limit }: z.output<typeof pageQuery>,
): Promise<Page<AdminLogEntry>> => {
  requireCenter(caller, center);
  if (cursor && !/^\d{1,18}$/.test(cursor)) {
    throw invalidInput({ cursor: 'Cursor must come from the previous page' });
  }
  const entries = await listLogEntries(pool, center, limit + 1, cursor || undefined);
  const items = entries.slice(0, limit);
  return { items, next_cursor: entries.length > limit ? (items.at(-1)?.id ?? null) : null };
};
