import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Txt } from '../../components/Txt';
import { useSignIn } from '../../features/auth/useSignIn';
import { Welcome } from '../../features/auth/Welcome';
import { useDrafts } from '../../store/drafts';
import { useSignedIn } from '../../store/signedIn';

const SESSION_ENDED =
  'Your session has ended. Anything you saved is kept, and syncs when you sign in.';
const DRAFT_KEPT = 'An unsaved form is kept for the person who began it.';

/** The way in: one button, which opens the organization's sign-in page. */
export const SignInScreen = () => {
  const { start, failed, busy } = useSignIn();
  const expired = useSignedIn(({ endedBy }) => endedBy === 'server');
  const hasDraft = useDrafts((drafts) => drafts.length > 0);
  const notice = [expired && SESSION_ENDED, hasDraft && DRAFT_KEPT].filter(Boolean).join(' ');
  return (
    <Welcome>
      {failed && <Banner tone="bad" message="Sign-in failed, try again" />}
      {notice && !failed ? <Banner message={notice} /> : null}
      <Button label="Sign in" busy={busy} onPress={start} />
      <Txt variant="small" tone="faint" center>
        We’ll send a code to your work email.
      </Txt>
    </Welcome>
  );
};
