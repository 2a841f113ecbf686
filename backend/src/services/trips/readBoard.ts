import { DEPARTED_STAYS_ON_BOARD, instantAt } from '@outgate/domain';
import type { Parts } from '../../core/parts.ts';
import { findBoard } from '../../repositories/board.ts';
import { requireCenter, type Caller } from '../access.ts';

export const readBoard = (
  { pool, clock }: Pick<Parts, 'pool' | 'clock'>,
  caller: Caller,
  centerId: string,
  seenTags = '',
) => {
  const departedSince = instantAt(clock.now().getTime() - DEPARTED_STAYS_ON_BOARD);
  return findBoard(pool, requireCenter(caller, centerId).id, departedSince, seenTags);
};
