import { countOf } from '@outgate/domain';
import { useState } from 'react';
import { Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { useAllQueued } from '../../data/queue/useQueue';
import { useSignOut } from '../../data/queue/useSignOut';
import { useSignedIn } from '../../store/signedIn';
import { FORM_WOULD_BE_LOST, useUnsavedForms } from '../../store/unsavedForms';

const STILL_SENT =
  'What is waiting stays on this device, and is sent in your name when there is signal.';
const STILL_FAILED =
  'What has failed stays in the Sync queue, where the next agent can take it over.';

/** Sign out, after a warning if the person has events unsent or a form unsaved. */
export const SignOutRow = () => {
  const signOut = useSignOut();
  const userId = useSignedIn(({ session }) => session?.user.id);
  const unsent = useAllQueued().filter(({ owner }) => owner.id === userId);
  const hasUnsavedForm = useUnsavedForms(Boolean);
  const [asking, setAsking] = useState(false);
  const states = new Set(unsent.map(({ state }) => state));
  const warnings = [
    hasUnsavedForm && FORM_WOULD_BE_LOST,
    states.has('pending') && STILL_SENT,
    states.has('failed') && STILL_FAILED,
  ];
  const withNothingUnsent = hasUnsavedForm ? 'Leave without saving?' : 'Everything is sent now';

  return (
    <>
      <ListRow
        danger
        icon="log-out-outline"
        title="Sign out"
        onPress={warnings.some(Boolean) ? () => setAsking(true) : signOut}
      />
      <Dialog
        visible={asking}
        title={
          unsent.length > 0 ? `${countOf(unsent.length, 'event')} not sent yet` : withNothingUnsent
        }
        message={warnings.filter(Boolean).join(' ')}
        cancelLabel="Stay signed in"
        confirmLabel="Sign out"
        danger
        onConfirm={signOut}
        onClose={() => setAsking(false)}
      />
    </>
  );
};
