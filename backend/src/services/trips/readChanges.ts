import { Refusal, requireCenter, type Caller } from '@outgate/domain';
import * as z from 'zod';
import type { Dependencies } from '../../core/dependencies.ts';
import { findFeedPositions, takeSnapshot } from '../../repositories/changeFeed.ts';
import { findTripRecords } from '../../repositories/tripRecords.ts';
import { invalidCursor } from '../paging.ts';

// Transactions commit in any order, so no counter can say what a reader has seen, unless writers
// take turns. A cursor holds snapshots instead. A reader first pages through every trip, and then
// through one span after another: the trips written between its last snapshot and a new one.

const rank = z.int().nonnegative();
const snapshotShape = z.object({ next: rank, running: z.array(rank) });

const cursorShape = z.object({
  center: z.string(),
  restore: z.string(),
  since: snapshotShape.optional(),
  /** These two are set while a span is partly read. */
  until: snapshotShape.optional(),
  after: z.object({ rank, id: z.guid() }).optional(),
});

type FeedCursor = z.infer<typeof cursorShape>;

export const cursorText = (cursor: FeedCursor) =>
  Buffer.from(JSON.stringify(cursor)).toString('base64url');

const parseCursor = (text: string) => {
  try {
    return cursorShape.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    throw invalidCursor();
  }
};

/** The latest records of the trips that the cursor's reader has yet to get. */
export const readChanges = async (
  { pool }: Pick<Dependencies, 'pool'>,
  caller: Caller,
  { center, cursor, limit }: { center: string; cursor?: string; limit: number },
) => {
  requireCenter(caller, center);
  const { restore, snapshot } = await takeSnapshot(pool);
  const given: FeedCursor = cursor ? parseCursor(cursor) : { center, restore };
  if (given.center !== center) throw invalidCursor();
  const { since, until = snapshot, after } = given;
  // A cursor that is ahead of the database came from another copy of it.
  if (given.restore !== restore || Math.max(since?.next ?? 0, until.next) > snapshot.next) {
    throw new Refusal(
      'conflict',
      'The database was restored since this cursor was given. Start again with no cursor',
    );
  }

  const found = await findFeedPositions(pool, center, { since, until, after }, limit + 1);
  const page = found.slice(0, limit);
  const items = await findTripRecords(
    pool,
    page.map(({ id }) => id),
  );
  if (found.length > limit) {
    const next = cursorText({ center, restore, since, until, after: page.at(-1) });
    return { items, cursor: next, more: true };
  }
  const later = await findFeedPositions(pool, center, { since: until, until: snapshot }, 1);
  return { items, cursor: cursorText({ center, restore, since: until }), more: later.length > 0 };
};
