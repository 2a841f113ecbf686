import { useBoard } from '../../data/cache/useBoard';
import { useYardSetup } from '../../data/cache/useYardSetup';

/** The trips together with the setup, since without it a late trip or a busy dock would not show. */
export const useBoardWithSetup = ({ subscribed = true } = {}) => {
  const board = useBoard(undefined, { subscribed });
  const setup = useYardSetup();
  const yard = board.data && setup.data && { trips: board.data, ...setup.data };
  return {
    yard,
    // With data to show, `error` is not read, so a failed poll does not rerender Board.
    error: yard ? null : (board.error ?? setup.error),
    reload: () => Promise.all([board.refetch(), setup.refetch()]),
  };
};
