import { momentText } from '@outgate/domain';
import { Unreachable } from '../../api/Unreachable';
import { Banner } from '../../components/Banner';
import { correctedTime } from '../../services/clock';
import { useSignal } from '../../store/signal';
import { useBoard } from './useBoard';
import { useNow } from './useNow';
import { useYard } from './useYard';

/** Says when the screen shows what was last heard rather than what is, and how old that is. */
export const OfflineBanner = () => {
  const { center } = useYard();
  const reachable = useSignal((signal) => signal.reachable);
  const { error, dataUpdatedAt } = useBoard();
  const age = useNow((time) => {
    if (!dataUpdatedAt || (reachable && !error)) return '';
    return ` Last update ${momentText(correctedTime(dataUpdatedAt), center.timezone, time)}.`;
  });

  if (!reachable) return <Banner icon="cloud-offline" message={`You’re offline.${age}`} />;
  if (!error || error instanceof Unreachable || !age) return null;
  return <Banner tone="bad" message={`The server is having trouble.${age}`} />;
};
