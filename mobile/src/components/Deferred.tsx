import { useDeferredValue, type ReactNode } from 'react';

/** What lies below the fold. It is drawn just after the rest, and never holds up a tap. */
export const Deferred = ({ children }: { children: ReactNode }) =>
  useDeferredValue(true, false) && children;
