import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useDraft } from '../hooks/useDraft';
import { useCountAsUnsaved } from '../store/unsavedForms';
import { Dialog } from './Dialog';

interface LeaveGuard {
  /** The question. Render it anywhere in the screen. */
  dialog: ReactElement;
  /** Call once the save has succeeded, before navigating away. */
  release: () => void;
}

/**
 * Asks before a screen with unsaved input is left, by Back, a swipe or a browser's Reload. If it
 * closes with no chance to ask, as when the session ends, it is kept as a draft.
 */
export const useLeaveGuard = (unsaved: boolean): LeaveGuard => {
  const navigation = useNavigation();
  const released = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  const dropDraft = useDraft(() => unsaved && !released.current);
  useCountAsUnsaved(unsaved);
  usePreventRemove(unsaved, ({ data }) => {
    if (released.current) navigation.dispatch(data.action);
    else setHeld(data.action);
  });

  const release = () => {
    released.current = true;
    // A save can outlast its screen.
    dropDraft();
  };

  const discard = () => {
    release();
    setHeld(null);
    if (held) navigation.dispatch(held);
  };

  return {
    release,
    dialog: (
      <Dialog
        visible={held !== null}
        title="Leave without saving?"
        message="What you entered here will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        danger
        onConfirm={discard}
        onClose={() => setHeld(null)}
      />
    ),
  };
};
