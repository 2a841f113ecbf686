import type { Db } from '../database/pool.ts';
import { RESTORE_MARKER } from './restores.ts';

/** Which transactions had ended at some moment: all below `next`, except those still `running`. */
interface Snapshot {
  next: number;
  running: number[];
}

/** A trip's place in a span. `rank` is its time of creation or its last transaction. */
interface FeedPosition {
  rank: number;
  id: string;
}

/** The trips last written between two snapshots or, with no `since`, every trip. */
interface FeedSpan {
  since?: Snapshot;
  until: Snapshot;
  after?: FeedPosition;
}

export const takeSnapshot = async (db: Db) => {
  const { rows } = await db.query({
    name: 'take-snapshot',
    text: `
      SELECT ${RESTORE_MARKER} AS restore, json_build_object(
        'next', pg_snapshot_xmax(s)::text::bigint,
        'running', ARRAY(SELECT pg_snapshot_xip(s)::text::bigint)
      ) AS snapshot
      FROM pg_current_snapshot() s`,
  });
  return rows[0] as { restore: string; snapshot: Snapshot };
};

const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

const EVERY_TRIP = `
  SELECT (extract(epoch FROM created_at) * 1000000)::bigint AS rank, id FROM trips
  WHERE center_id = $1
    AND (created_at, id) > (timestamptz 'epoch' + $2::bigint * interval '1 microsecond', $3)
  ORDER BY created_at, id LIMIT $4`;

const WRITTEN_BETWEEN = `
  SELECT transaction_id AS rank, trip_id AS id FROM trip_writes
  WHERE center_id = $1 AND (transaction_id, trip_id) > ($2, $3)
    AND (transaction_id >= $5 OR transaction_id = ANY ($6))
    AND transaction_id < $7 AND transaction_id <> ALL ($8)
  ORDER BY transaction_id, trip_id LIMIT $4`;

/** The next trips of a span, in order. */
export const findFeedPositions = async (
  db: Db,
  centerId: string,
  { since, until, after }: FeedSpan,
  count: number,
) => {
  const lowestRank = since ? Math.min(since.next, ...since.running) : 0;
  const page = [centerId, after?.rank ?? lowestRank, after?.id ?? LOWEST_ID, count];
  const { rows } = await db.query<FeedPosition>(
    since ? WRITTEN_BETWEEN : EVERY_TRIP,
    since ? [...page, since.next, since.running, until.next, until.running] : page,
  );
  return rows;
};
