import { momentText } from '@outgate/domain';
import { Unreachable } from '../../api/Unreachable';
import { correctedTime } from '../../services/clock';
import { useConnectivity } from '../../store/connectivity';
import { useBoard } from './useBoard';
import { useNow } from './useNow';
import { useYard } from './useYard';

/** Why the screen is no longer kept up to date, and when Board was last read. Null while it is. */
export const useOutage = () => {
  const { timezone } = useYard().center;
  const offline = useConnectivity(({ reachable }) => !reachable);
  const { error, dataUpdatedAt } = useBoard();
  const failing = !!error && !(error instanceof Unreachable) && dataUpdatedAt > 0;
  const lastUpdate = useNow((time) =>
    dataUpdatedAt ? momentText(correctedTime(dataUpdatedAt), timezone, time) : null,
  );
  return offline || failing ? { offline, lastUpdate } : null;
};
