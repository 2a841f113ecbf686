import { momentText, type Instant } from '@outgate/domain';
import { useNow } from '../../data/cache/useNow';
import { useYard } from '../../data/cache/useYard';

/** Formats a time in the center's zone, and updates the text at midnight. */
export const useMomentText = () => {
  const { timezone } = useYard().center;
  const minute = useNow((now) => `${now.slice(0, 16)}:00.000Z`);
  return (instant: Instant) => momentText(instant, timezone, minute);
};
