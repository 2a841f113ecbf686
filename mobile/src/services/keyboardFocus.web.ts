import type { ViewProps } from 'react-native';

/**
 * Notes the control that the keyboard is on. The function that it gives puts the focus back there,
 * unless something else has taken it. Text fields are left out, since they would raise a keyboard.
 */
export const rememberFocus = () => {
  const control = document.activeElement;
  if (!(control instanceof HTMLElement && control.matches(':focus-visible:not(input, textarea)'))) {
    return undefined;
  }
  return () => {
    if (document.activeElement === document.body) control.focus();
  };
};

const showRingOnTab = ({ key }: KeyboardEvent) => {
  if (key === 'Tab') document.body.classList.remove('ringless');
};

/** Leaves the focus where it is when a finger taps, as a phone does. The click still follows. */
export const keepFocus: ViewProps['onPointerDown'] = (event) => {
  if (event.nativeEvent.pointerType !== 'touch') return;
  const tapsField =
    event.target instanceof Element && event.target.matches('input, textarea, select');
  // A date input shows its own text, and not the form's, until it loses the focus.
  const leavesDate = document.activeElement?.matches('[type^=date]');
  if (tapsField || leavesDate) return;
  event.preventDefault();
  // The browser now takes the person for a keyboard's user, and would ring a dialog's first button.
  document.body.classList.add('ringless');
  // A text field stops its keys from bubbling.
  addEventListener('keydown', showRingOnTab, { capture: true });
};
