import { useDeferredValue, type ReactNode } from 'react';

/** Renders content below the fold at low priority, so that it never delays a tap. */
export const Deferred = ({ children }: { children: ReactNode }) =>
  useDeferredValue(true, false) && children;
