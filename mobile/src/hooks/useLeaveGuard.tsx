import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Dialog } from '../components/Dialog';
import { askBeforeExit } from '../services/pageExit';
import { countAsUnsaved } from '../store/unsavedForms';

interface LeaveGuard {
  /** The question. Render it anywhere in the screen. */
  dialog: ReactElement;
  /** Call once the save has succeeded, before navigating away. */
  release: () => void;
}

/** Asks before a screen with unsaved input is left, by Back, a swipe or a browser's Reload. */
export const useLeaveGuard = (unsaved: boolean): LeaveGuard => {
  const navigation = useNavigation();
  const released = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  useEffect(() => (unsaved ? askBeforeExit() : undefined), [unsaved]);
  useEffect(() => (unsaved ? countAsUnsaved() : undefined), [unsaved]);
  usePreventRemove(unsaved, ({ data }) => {
    if (released.current) navigation.dispatch(data.action);
    else setHeld(data.action);
  });

  const discard = () => {
    setHeld(null);
    if (held) navigation.dispatch(held);
  };

  return {
    release: () => {
      released.current = true;
    },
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
