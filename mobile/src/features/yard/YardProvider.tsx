import { DAY, type Center } from '@outgate/domain';
import { QueryClient, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import type { Api } from '../../api/Api';
import { useApi } from '../../api/ApiContext';
import { forgetSharedFiles } from '../../services/sharing';
import { useSignedIn, type SignedInSession } from '../../store/signedIn';
import { useTimeZones } from '../../store/timeZones';
import { LiveYard } from './LiveYard';
import { forgetSavedReads, savedReadsOf } from './savedReads';
import { createTripCache } from './tripCache';
import { YardContext } from './useYard';
import { setupQuery } from './useYardSetup';

interface YardProviderProps {
  session: SignedInSession;
  center: Center;
  children: ReactNode;
}

const partsFor = (server: Api, { token, user }: SignedInSession) => {
  const api = server.actAs(token);
  // Calls are tried whatever the system says of the network, and `useLiveYard` does the retrying.
  const queries = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  for (const saved of ['board', 'setup', 'record']) {
    queries.setQueryDefaults([saved], { gcTime: DAY });
  }
  return { api, queries, tripCache: createTripCache(queries, api), saved: savedReadsOf(user.id) };
};

/** One session's calls and cached reads. Give it the token as its key. */
export const YardProvider = ({ session, center, children }: YardProviderProps) => {
  const server = useApi();
  const [{ api, queries, tripCache, saved }] = useState(() => partsFor(server, session));
  const { token, user, centers } = session;
  const timeZones = useTimeZones();
  const yard = useMemo(
    () => ({ api, user, center, centers, timeZones, tripCache }),
    [api, user, center, centers, timeZones, tripCache],
  );

  useEffect(
    () => () => {
      if (useSignedIn.getState().endedBy === 'signOut') void forgetSavedReads();
      forgetSharedFiles();
      // After the screens have let go of their reads, or each would start a day's timer.
      queueMicrotask(() => queries.clear());
    },
    [queries],
  );

  // What was not saved is asked for before the screens are drawn, and travels meanwhile.
  const askEarly = () =>
    void Promise.allSettled([
      queries.query({ ...tripCache.boardQuery(center.id), staleTime: 'static' }),
      queries.query({ ...setupQuery(api, center.id), staleTime: 'static' }),
    ]);

  return (
    <PersistQueryClientProvider client={queries} persistOptions={saved} onSuccess={askEarly}>
      <YardContext value={yard}>
        <OnceRestored>
          <LiveYard token={token}>{children}</LiveYard>
        </OnceRestored>
      </YardContext>
    </PersistQueryClientProvider>
  );
};

/** Reading what was saved takes a moment; drawing empty screens first would only take longer. */
const OnceRestored = ({ children }: { children: ReactNode }) =>
  useIsRestoring() ? null : children;
