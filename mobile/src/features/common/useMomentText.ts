import { momentText, type Instant } from '@outgate/domain';
import { useNow } from '../../data/cache/useNow';
import { useYard } from '../../data/cache/useYard';

/** Words a time in the center's zone, and keeps the wording true as midnight passes. */
export const useMomentText = () => {
  const { timezone } = useYard().center;
  const minute = useNow((now) => `${now.slice(0, 16)}:00.000Z`);
  return (instant: Instant) => momentText(instant, timezone, minute);
};
