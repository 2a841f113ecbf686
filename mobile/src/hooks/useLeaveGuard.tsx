import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { Dialog } from '../components/Dialog';

interface LeaveGuard {
  /** The question. Render it anywhere in the screen. */
  dialog: ReactElement;
  /** Call once the save has succeeded, before navigating away. */
  release: () => void;
}

/** Asks before a screen with unsaved input is left, by any route: Back, a swipe or a tab. */
export const useLeaveGuard = (unsaved: boolean): LeaveGuard => {
  const navigation = useNavigation();
  const released = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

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
