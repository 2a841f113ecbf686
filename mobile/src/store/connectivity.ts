import { create } from 'zustand';

interface Connectivity {
  /** Whether the last call reached the server. */
  reachable: boolean;
}

export const useConnectivity = create<Connectivity>(() => ({ reachable: true }));
