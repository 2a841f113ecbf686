import { DEPARTED_STAYS_ON_BOARD, instantAt, requireCenter, type Caller } from '@outgate/domain';
import type { Dependencies } from '../../core/dependencies.ts';
import { findBoard, findBoardTag } from '../../repositories/board.ts';

interface Board {
  etag: string;
  /** The whole reply, ready to send. Left out when the caller already has it. */
  json?: Buffer;
}

const etagOf = (tag: string) => `W/"${tag}"`;

/** All of a center's phones ask for the same board, so it is built once for each state it is in. */
const lastBuilt = new Map<string, Promise<Board>>();

export const readBoard = async (
  { pool, clock }: Pick<Dependencies, 'pool' | 'clock'>,
  caller: Caller,
  centerId: string,
  seenEtags = '',
): Promise<Board> => {
  requireCenter(caller, centerId);
  const departedSince = instantAt(clock.now().getTime() - DEPARTED_STAYS_ON_BOARD);
  const etag = etagOf(await findBoardTag(pool, centerId, departedSince));
  if (seenEtags.includes(etag)) return { etag };

  const last = await lastBuilt.get(centerId)?.catch(() => undefined);
  if (last?.etag === etag) return last;

  const building = findBoard(pool, centerId, departedSince).then(({ tag, trips }) => ({
    etag: etagOf(tag),
    json: Buffer.from(`{"data":{"trips":${trips}}}`),
  }));
  lastBuilt.set(centerId, building);
  return building;
};
