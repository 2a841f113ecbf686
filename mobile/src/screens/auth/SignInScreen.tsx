import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Txt } from '../../components/Txt';
import { useSignIn } from '../../features/auth/useSignIn';
import { Welcome } from '../../features/auth/Welcome';
import { useDrafts } from '../../store/drafts';
import { useSignedIn } from '../../store/signedIn';

/** The way in: one button, which opens the organization's sign-in page. */
export const SignInScreen = () => {
  const { start, failed, busy } = useSignIn();
  const expired = useSignedIn(({ endedBy }) => endedBy === 'server');
  const hasDraft = useDrafts((drafts) => drafts.length > 0);
  return (
    <Welcome>
      {failed && <Banner tone="bad" message="Sign-in failed, try again" />}
      {expired && !failed && (
        <Banner message="Your session has ended. Anything you saved is kept, and syncs when you sign in." />
      )}
      {hasDraft && (
        <Banner
          icon="document-text"
          message="An unsaved form is kept for the person who began it."
        />
      )}
      <Button label="Sign in" busy={busy} onPress={start} />
      <Txt variant="small" tone="faint" center>
        We’ll send a code to your work email.
      </Txt>
    </Welcome>
  );
};
