import { create } from 'zustand';

/** How many forms, on any tab, hold input that has not been saved. */
export const useUnsavedForms = create(() => 0);

export const FORM_WOULD_BE_LOST = 'A form on another tab is not saved, and will be lost.';

/** Counts a form until the returned function is called. */
export const countAsUnsaved = () => {
  useUnsavedForms.setState((count) => count + 1);
  return () => useUnsavedForms.setState((count) => count - 1);
};
