import { momentText } from '@outgate/domain';
import { Unreachable } from '../../api/Unreachable';
import { Banner } from '../../components/Banner';
import { useBoard } from '../../data/cache/useBoard';
import { useNow } from '../../data/cache/useNow';
import { useYard } from '../../data/cache/useYard';
import { correctedTime } from '../../services/clock';
import { useConnectivity } from '../../store/connectivity';

/** Says when the screen shows cached data, and how old it is. */
export const OfflineBanner = () => {
  const { center } = useYard();
  const reachable = useConnectivity((signal) => signal.reachable);
  const { error, dataUpdatedAt } = useBoard();
  const age = useNow((time) => {
    if (!dataUpdatedAt || (reachable && !error)) return '';
    return ` Last update ${momentText(correctedTime(dataUpdatedAt), center.timezone, time)}.`;
  });

  if (!reachable) return <Banner icon="cloud-offline" message={`You’re offline.${age}`} />;
  if (!error || error instanceof Unreachable || !age) return null;
  return <Banner tone="bad" message={`The server is having trouble.${age}`} />;
};
