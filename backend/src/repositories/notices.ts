import type { Db } from '../database/pool.ts';

/** Carries the id of a center whose docks, event types, thresholds or own settings changed. */
export const SETUP_CHANNEL = 'setup_changed';

/** Carries the id of a person whose open streams must end and be authorized again. */
export const ACCESS_CHANNEL = 'access_changed';

export const announceSetupChange = (db: Db, centerId: string) =>
  db.query('SELECT pg_notify($1, $2)', [SETUP_CHANNEL, centerId]);

export const announceAccessChange = (db: Db, userIds: string[]) =>
  db.query('SELECT pg_notify($1, id) FROM unnest($2::text[]) id', [ACCESS_CHANNEL, userIds]);
