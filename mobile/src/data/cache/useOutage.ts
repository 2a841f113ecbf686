import { momentText } from '@outgate/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { Unreachable } from '../../api/Unreachable';
import { correctedTime } from '../../services/clock';
import { useConnectivity } from '../../store/connectivity';
import { useBoard } from './useBoard';
import { useNow } from './useNow';
import { useYard } from './useYard';
import { yardKeys } from './yardKeys';

/** Why the screen is no longer kept up to date, and when Board was last read. Null while it is. */
export const useOutage = () => {
  const { id, timezone } = useYard().center;
  const offline = useConnectivity(({ reachable }) => !reachable);
  const { error, dataUpdatedAt } = useBoard();
  const failing = !!error && !(error instanceof Unreachable) && dataUpdatedAt > 0;
  const lastUpdate = useNow((time) =>
    dataUpdatedAt ? momentText(correctedTime(dataUpdatedAt), timezone, time) : null,
  );
  const mark = useQuery({ queryKey: yardKeys.partialBoard(id), queryFn: skipToken });
  const partial = mark.isSuccess && mark.dataUpdatedAt === dataUpdatedAt;
  return offline || failing ? { offline, lastUpdate, partial } : null;
};
