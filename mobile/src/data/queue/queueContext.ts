import { createContext, useContext } from 'react';
import type { Queue } from './queue';

export const QueueContext = createContext<Queue | null>(null);

export const useQueue = () => {
  const queue = useContext(QueueContext);
  if (!queue) throw new Error('useQueue needs a SyncProvider above it');
  return queue;
};
