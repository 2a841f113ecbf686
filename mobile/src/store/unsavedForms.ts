import { useEffect } from 'react';
import { create } from 'zustand';
import { askBeforeExit } from '../services/browserTab';

/** Above zero while any input is unsaved, in a form on any tab or in a draft. */
export const useUnsavedForms = create(() => 0);

export const FORM_WOULD_BE_LOST = 'A form is not saved, and will be lost.';

const countAsUnsaved = () => {
  useUnsavedForms.setState((count) => count + 1);
  return () => useUnsavedForms.setState((count) => count - 1);
};

/** Counts some input while it is unsaved, and has a browser ask before it closes the page. */
export const useCountAsUnsaved = (unsaved: boolean) => {
  useEffect(() => (unsaved ? askBeforeExit() : undefined), [unsaved]);
  useEffect(() => (unsaved ? countAsUnsaved() : undefined), [unsaved]);
};
