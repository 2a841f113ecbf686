let handler: (() => void) | undefined;

const leaveExtraEntry = () => {
  if ((history.state as { extra?: boolean } | null)?.extra) history.back();
};

// Forward can land on an extra entry that no longer has anything to close.
window.addEventListener('popstate', () => (handler ?? leaveExtraEntry)());

/**
 * Has Back call `onBack` and stay on the screen, until the result is called. It adds a copy of the
 * present history entry, so the navigator sees no change.
 */
export const catchBack = (onBack: () => void) => {
  handler = onBack;
  history.pushState({ ...history.state, extra: true }, '');
  return () => {
    handler = undefined;
    leaveExtraEntry();
  };
};
