import { createContext, use } from 'react';
import type { Api } from './Api';

export const ApiContext = createContext<Api | null>(null);

/** The `Api` that the entry point handed to the app. Signed-in screens want `useYard` instead. */
export const useApi = () => {
  const api = use(ApiContext);
  if (!api) throw new Error('useApi needs the App above it');
  return api;
};
