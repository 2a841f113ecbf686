import { Banner } from '../../components/Banner';
import { useOutage } from '../../data/cache/useOutage';

/** Says when the screen shows cached data, and how old it is. */
export const OfflineBanner = () => {
  const outage = useOutage();
  if (!outage) return null;
  const age = outage.lastUpdate ? ` Last update ${outage.lastUpdate}.` : '';
  const caveat = outage.partial
    ? ' This device kept only part of Board, so counts may be low.'
    : '';
  return outage.offline ? (
    <Banner icon="cloud-offline" message={`You’re offline.${age}${caveat}`} />
  ) : (
    <Banner tone="bad" message={`The server is having trouble.${age}${caveat}`} />
  );
};
