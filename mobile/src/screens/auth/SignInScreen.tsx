import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Txt } from '../../components/Txt';
import { useSignIn } from '../../features/auth/useSignIn';
import { Welcome } from '../../features/auth/Welcome';
import { useSignedIn } from '../../store/signedIn';

/** The way in: one button, which opens the organization's sign-in page. */
export const SignInScreen = () => {
  const { start, failed, busy } = useSignIn();
  const expired = useSignedIn(({ endedBy }) => endedBy === 'server');
  return (
    <Welcome>
      {failed && <Banner tone="bad" message="Sign-in failed, try again" />}
      {expired && !failed && (
        <Banner message="Your session has ended. Anything you saved is kept, and syncs when you sign in." />
      )}
      <Button label="Sign in" busy={busy} onPress={start} />
      <Txt variant="small" tone="faint" center>
        We’ll send a code to your work email.
      </Txt>
    </Welcome>
  );
};
