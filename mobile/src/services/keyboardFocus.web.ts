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
