import type { ReactNode } from 'react';

export const SyncProvider = ({ children }: { children: ReactNode }) => children;
