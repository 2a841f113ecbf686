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

interface LeaveWords {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** While `atRisk`, asks before the screen is left, by Back, a swipe or a browser's Reload. */
export const useLeaveQuestion = (atRisk: boolean, words: LeaveWords) => {
  const navigation = useNavigation();
  const allowed = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  useCountAsUnsaved(atRisk);
  usePreventRemove(atRisk, ({ data }) => {
    if (allowed.current) navigation.dispatch(data.action);
    else setHeld(data.action);
  });

  const allow = () => {
    allowed.current = true;
  };

  const leave = () => {
    allow();
    setHeld(null);
    if (held) navigation.dispatch(held);
  };

  return {
    allow,
    isAllowed: () => allowed.current,
    dialog: (
      <Dialog
        visible={held !== null}
        {...words}
        danger
        onConfirm={leave}
        onClose={() => setHeld(null)}
      />
    ),
  };
};

/**
 * Asks before a screen with unsaved input is left. If it closes with no chance to ask, as when the
 * session ends, it is kept as a draft.
 */
export const useLeaveGuard = (unsaved: boolean): LeaveGuard => {
  const { allow, isAllowed, dialog } = useLeaveQuestion(unsaved, {
    title: 'Leave without saving?',
    message: 'What you entered here will be lost.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  });
  const dropDraft = useDraft(() => unsaved && !isAllowed());

  const release = () => {
    allow();
    // A save can outlast its screen.
    dropDraft();
  };

  return { release, dialog };
};
