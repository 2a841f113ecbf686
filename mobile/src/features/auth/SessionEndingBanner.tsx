import { clockText, HOUR } from '@outgate/domain';
import { create } from 'zustand';
import { Banner } from '../../components/Banner';
import { useNow } from '../../data/cache/useNow';
import { useYard } from '../../data/cache/useYard';
import { useConnectivity } from '../../store/connectivity';
import { useSession } from '../../store/signedIn';
import type { useSignIn } from './useSignIn';

/** How long before a session ends to offer signing in again, and to repeat a dismissed offer. */
const OFFERS = [12 * HOUR, HOUR];

const useDismissedOffer = create<{ expires_at?: string; offer?: number }>(() => ({}));

interface SessionEndingBannerProps {
  signIn: ReturnType<typeof useSignIn>;
}

/** Offers to sign in again while there is a signal and time, rather than with a truck waiting. */
export const SessionEndingBanner = ({ signIn }: SessionEndingBannerProps) => {
  const { expires_at } = useSession();
  const { center } = useYard();
  const reachable = useConnectivity((signal) => signal.reachable);
  const offer = useNow((time) =>
    OFFERS.findLast((ms) => expires_at && Date.parse(expires_at) - Date.parse(time) <= ms),
  );
  const dismissed = useDismissedOffer(
    (last) => last.expires_at === expires_at && last.offer === offer,
  );
  if (!expires_at || !offer || dismissed || !reachable) return null;

  const ending = `Your session ends at ${clockText(expires_at, center.timezone)}.`;

  return (
    <Banner
      icon="key"
      tone={signIn.failed ? 'bad' : 'note'}
      message={signIn.failed ? 'Sign-in failed, try again' : ending}
      action={{ label: 'Sign in again', onPress: signIn.start }}
      dismiss={{
        label: 'Not now',
        onPress: () => useDismissedOffer.setState({ expires_at, offer }),
      }}
    />
  );
};
