import { useStore } from 'zustand';
import { useQueue } from './queueContext';

/** How many events on this device the server has refused, whoever captured them. */
export const useFailedCount = () =>
  useStore(useQueue().view, ({ ops }) => ops.filter(({ state }) => state === 'failed').length);
