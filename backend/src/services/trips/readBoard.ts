import {
  DEPARTED_STAYS_ON_BOARD,
  hasBoardKey,
  instantAt,
  requireCenter,
  type Caller,
} from '@outgate/domain';
import type { Dependencies } from '../../core/dependencies.ts';
import { findBoard } from '../../repositories/board.ts';

export const readBoard = async (
  { pool, clock }: Pick<Dependencies, 'pool' | 'clock'>,
  caller: Caller,
  centerId: string,
  seenEtags?: string,
) => {
  requireCenter(caller, centerId);
  const departedSince = instantAt(clock.now().getTime() - DEPARTED_STAYS_ON_BOARD);
  return findBoard(pool, centerId, departedSince, hasBoardKey(caller), seenEtags);
};
