import { dayText, keyState, localDay, type ApiKey } from '@outgate/domain';
import { useShallow } from 'zustand/react/shallow';
import { Banner } from '../../components/Banner';
import { useNow } from '../../data/cache/useNow';
import { useYard } from '../../data/cache/useYard';
import { useKeys } from './adminQueries';

interface ExpiringKeysBannerProps {
  onOpenKeys?: () => void;
}

/** Names the keys that are in their last 30 days. */
export const ExpiringKeysBanner = ({ onOpenKeys }: ExpiringKeysBannerProps) => {
  const { timezone } = useYard().center;
  const { data: keys = [] } = useKeys();
  const expiring = useNow(
    useShallow((time) => keys.filter((key) => keyState(key, time) === 'expiring')),
  );
  if (expiring.length === 0) return null;

  const warning = ({ name, expires_at }: ApiKey) =>
    `${name} stops working on ${dayText(localDay(expires_at, timezone))}.`;

  return (
    <Banner
      tone="bad"
      icon="key"
      title={expiring.length === 1 ? 'A key expires soon' : `${expiring.length} keys expire soon`}
      message={`${expiring.map(warning).join(' ')} Make a new key, then revoke the old one.`}
      action={onOpenKeys && { label: 'See keys', onPress: onOpenKeys }}
    />
  );
};
