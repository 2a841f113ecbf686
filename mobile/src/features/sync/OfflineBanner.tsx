import { Banner } from '../../components/Banner';
import { useOutage } from '../../data/cache/useOutage';

/** Says when the screen shows cached data, and how old it is. */
export const OfflineBanner = () => {
  const outage = useOutage();
  if (!outage) return null;
  const age = outage.lastUpdate ? ` Last update ${outage.lastUpdate}.` : '';
  return outage.offline ? (
    <Banner icon="cloud-offline" message={`You’re offline.${age}`} />
  ) : (
    <Banner tone="bad" message={`The server is having trouble.${age}`} />
  );
};
