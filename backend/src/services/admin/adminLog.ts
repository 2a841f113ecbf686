import { requireCenter, type AdminLogEntry, type Caller, type Page } from '@outgate/domain';
import type { pageQuery } from '@outgate/domain/schemas';
import type * as z from 'zod';
import { listLogEntries } from '../../repositories/adminLog.ts';
import { readPage, invalidCursor } from '../paging.ts';
import type { AdminDependencies } from './adminChange.ts';

export const readAdminLog = async (
  { pool }: AdminDependencies,
  caller: Caller,
  { center, cursor, limit }: z.output<typeof pageQuery>,
): Promise<Page<AdminLogEntry>> => {
  requireCenter(caller, center);
  if (cursor !== undefined && !/^\d{1,18}$/.test(cursor)) throw invalidCursor();
  const find = (count: number) => listLogEntries(pool, center, count, cursor);
  return readPage(limit, find, ({ id }) => id);
};
