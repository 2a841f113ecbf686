import { can, eventAction, lacksBilling, type Trip } from '@outgate/domain';
import { Banner } from '../../components/Banner';
import { useYard } from '../../data/cache/useYard';
import { useYardNavigation } from '../../routes';

interface UnbilledBannerProps {
  trip: Trip;
}

/** Says that a Billed or Departed trip's billing was voided, and lets Traffic replace it. */
export const UnbilledBanner = ({ trip }: UnbilledBannerProps) => {
  const navigation = useYardNavigation();
  const { role } = useYard().user;
  if (!lacksBilling(trip)) return null;

  const bill = () => navigation.navigate('Billing', { tripId: trip.id });
  // Until it is cleared, the flag above has this title.
  const isFlagged = trip.flags.some(({ kind }) => kind === 'not_billed');
  return (
    <Banner
      tone="bad"
      title={isFlagged ? undefined : 'Not billed'}
      message="Its billing was voided. Reports count no amount until Traffic records another."
      action={can(role, 'bill') ? { label: eventAction('billing'), onPress: bill } : undefined}
    />
  );
};
