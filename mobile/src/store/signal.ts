import { create } from 'zustand';

interface Signal {
  /** Whether the last call reached the server. */
  reachable: boolean;
}

export const useSignal = create<Signal>(() => ({ reachable: true }));
