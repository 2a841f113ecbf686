import type { Center } from '@outgate/domain';
import { useEffect, useState } from 'react';
import { ScreenBannerContext } from '../components/Screen';
import { forgetSavedReads } from '../data/cache/savedReads';
import { YardProvider } from '../data/cache/YardProvider';
import { SessionEndingBanner } from '../features/auth/SessionEndingBanner';
import { useSignIn } from '../features/auth/useSignIn';
import { OfflineBanner } from '../features/sync/OfflineBanner';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { restoreDrafts, useDrafts } from '../store/drafts';
import { centerOf, useSignedIn, type SignedInSession } from '../store/signedIn';
import { useCountAsUnsaved } from '../store/unsavedForms';
import { DraftBanner } from './DraftBanner';
import { EntranceNavigator } from './EntranceNavigator';
import { NavigationFrame } from './NavigationFrame';
import { YardNavigator } from './YardNavigator';

/** The session alone picks what shows: Sign-in, the center picker, or the yard. */
export const RootSwitch = () => {
  const session = useSignedIn((state) => state.session);
  const center = session && centerOf(session);

  // The launch address applies only once. Another person or center starts at Board.
  const visit = center && `${session.token}/${center.id}`;
  const [visits, setVisits] = useState({ last: '', count: 0 });
  if (visit && visit !== visits.last) setVisits({ last: visit, count: visits.count + 1 });

  useEffect(() => void Promise.allSettled([restoreDrafts()]), []);
  useCountAsUnsaved(
    useDrafts((drafts) => drafts.some(({ ownerId }) => !session || ownerId === session.user.id)),
  );

  const outsideYard = session !== undefined && !center;
  useEffect(() => {
    if (outsideYard) void forgetSavedReads();
  }, [outsideYard]);

  if (session === undefined) return null;
  if (session === null) {
    // One screen needs no navigator, which is slow to start. The frame resets the page's title.
    return (
      <NavigationFrame>
        <SignInScreen />
      </NavigationFrame>
    );
  }
  if (center) {
    return (
      <Yard
        key={session.user.id}
        session={session}
        center={center}
        followsAddress={visits.count === 1}
      />
    );
  }
  return <EntranceNavigator />;
};

interface YardProps {
  session: SignedInSession;
  center: Center;
  followsAddress: boolean;
}

/** One person's screens, each under the banners that apply. */
const Yard = ({ session, center, followsAddress }: YardProps) => {
  // Above the navigator, which in a browser overwrites the sign-in return address.
  const signIn = useSignIn();
  const banners = (
    <>
      <OfflineBanner />
      <SessionEndingBanner signIn={signIn} />
      <DraftBanner />
    </>
  );
  return (
    <YardProvider session={session} center={center}>
      <ScreenBannerContext value={banners}>
        <YardNavigator key={center.id} followsAddress={followsAddress} />
      </ScreenBannerContext>
    </YardProvider>
  );
};
