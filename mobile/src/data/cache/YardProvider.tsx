import { DAY, hasBoardKey, type Center } from '@outgate/domain';
import { QueryClient, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useApi } from '../../api/ApiContext';
import { forgetSharedFiles } from '../../services/sharing';
import type { SignedInSession } from '../../store/signedIn';
import { useTimeZones } from '../../store/timeZones';
import { LiveYard } from './LiveYard';
import { SAVED_READS, forgetOtherCenters, savedReadsOf } from './savedReads';
import { createTripCache } from './tripCache';
import { YardContext } from './useYard';
import { setupQuery } from './useYardSetup';

interface YardProviderProps {
  session: SignedInSession;
  center: Center;
  children: ReactNode;
}

const newQueryClient = () => {
  // Calls are tried even when the system reports no network. `useLiveYard` does the retrying.
  const queries = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  for (const kind of SAVED_READS) queries.setQueryDefaults([kind], { gcTime: DAY });
  return queries;
};

/** One person's calls and cached reads. Give it their id as its key. */
export const YardProvider = ({ session, center, children }: YardProviderProps) => {
  const server = useApi();
  const { token, user, centers } = session;
  const [queries] = useState(newQueryClient);
  const [saved] = useState(() => savedReadsOf(user.id));
  const api = useMemo(() => server.actAs(token), [server, token]);
  const tripCache = useMemo(() => createTripCache(queries, api), [queries, api]);
  const timeZones = useTimeZones();
  const isWall = hasBoardKey(session);
  const yard = useMemo(
    () => ({ api, user, isWall, center, centers, timeZones, tripCache }),
    [api, user, isWall, center, centers, timeZones, tripCache],
  );

  useEffect(
    () => () => {
      forgetSharedFiles();
      // After the screens have unsubscribed, or each query would start a day-long cleanup timer.
      queueMicrotask(() => queries.clear());
    },
    [queries],
  );

  useEffect(() => forgetOtherCenters(queries, centers), [queries, centers]);

  const onRestored = () => {
    forgetOtherCenters(queries, centers);
    // Prefetch whatever was not restored, so that it loads while the screens render.
    void Promise.allSettled([
      queries.query({ ...tripCache.boardQuery(center.id), staleTime: 'static' }),
      queries.query({ ...setupQuery(api, center.id), staleTime: 'static' }),
    ]);
  };

  return (
    <PersistQueryClientProvider client={queries} persistOptions={saved} onSuccess={onRestored}>
      <YardContext value={yard}>
        <OnceRestored>
          <LiveYard token={token}>{children}</LiveYard>
        </OnceRestored>
      </YardContext>
    </PersistQueryClientProvider>
  );
};

/** Renders nothing until the cache is restored, since rendering empty screens first is slower. */
const OnceRestored = ({ children }: { children: ReactNode }) =>
  useIsRestoring() ? null : children;
