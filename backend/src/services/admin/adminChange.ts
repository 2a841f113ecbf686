import { isDeepStrictEqual } from 'node:util';
import type { AdminLogEntry, Caller, Instant } from '@outgate/domain';
import type { Dependencies } from '../../core/dependencies.ts';
import type { Db } from '../../database/pool.ts';
import { inTransaction } from '../../database/transaction.ts';
import { publishSetupChange } from '../../live/publish.ts';
import { insertLogEntries, lockAdministration } from '../../repositories/adminLog.ts';

/** Whoever runs `npm run admin`. They have the database's password, so they may change any center. */
export const OPERATOR = null;

/** Who makes an admin change: a supervisor, or the operator. */
export type Author = Caller | typeof OPERATOR;

/** Whether any of these centers is the author's. */
export const managesAny = (author: Author, centerIds: string[]) =>
  author === OPERATOR || centerIds.some((id) => author.user.center_ids.includes(id));

export type AdminDependencies = Pick<Dependencies, 'pool' | 'clock'>;

type LogLine = Omit<AdminLogEntry, 'id' | 'made_at' | 'made_by_name'>;

export interface AdminChange {
  db: Db;
  now: Instant;
  log: (line: LogLine) => void;
}

export const added = (record: object) =>
  ({ action: 'added', before: null, after: { ...record } }) as const;

export const changed = (before: object, after: object) =>
  ({ action: 'changed', before: { ...before }, after: { ...after } }) as const;

/**
 * Commits a change with its log entries and its notification to open screens. Admin changes are
 * rare, so they all share one lock: nothing that `work` reads can change under it.
 */
export const adminChange = <Result>(
  { pool, clock }: AdminDependencies,
  author: Author,
  work: (change: AdminChange) => Promise<Result>,
): Promise<Result> =>
  inTransaction(pool, async (db) => {
    await lockAdministration(db);
    const now = clock.now().toISOString();
    const lines: LogLine[] = [];
    const log = (line: LogLine) => {
      if (line.action !== 'changed' || !isDeepStrictEqual(line.before, line.after)) {
        lines.push(line);
      }
    };

    const result = await work({ db, now, log });

    const by = { made_by: author?.user.id ?? null, made_by_name: author?.user.name ?? null };
    await insertLogEntries(
      db,
      lines.map((line) => ({ ...line, ...by, made_at: now })),
    );
    for (const id of new Set(lines.map((line) => line.center_id))) {
      await publishSetupChange(db, id);
    }
    return result;
  });
