import type { Db } from '../database/pool.ts';

/** More trip codes than a center issues between a backup and its restore. */
export const CODES_SKIPPED_PER_RESTORE = 10_000;

/** SQL for a text that changes with every restore. It is empty until the first. */
export const RESTORE_MARKER = `coalesce(
  (SELECT id::text FROM restores ORDER BY restored_at DESC LIMIT 1), '')`;

/**
 * Invalidates what a backup brings back that may since have been used: sessions, grants, sign-in
 * codes and trip numbers.
 */
export const recordRestore = (db: Db) =>
  db.query(
    `WITH sessions AS (DELETE FROM sessions),
       grants AS (DELETE FROM sign_in_grants),
       codes AS (UPDATE sign_in_codes SET used = true),
       counters AS (UPDATE trip_code_counters SET last_number = last_number + $1)
     INSERT INTO restores DEFAULT VALUES`,
    [CODES_SKIPPED_PER_RESTORE],
  );
