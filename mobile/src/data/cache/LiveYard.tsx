import { HOUR } from '@outgate/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { askToKeepStorage } from '../../services/browserTab';
import { refreshIdentity } from '../../store/signedIn';
import { keepTimeZones } from '../../store/timeZones';
import { receiptListeners, useQueue } from '../queue/useQueue';
import { useBoard } from './useBoard';
import { useLiveYard } from './useLiveYard';
import { useTicking } from './useNow';
import { useYard } from './useYard';
import { useYardSetup } from './useYardSetup';
import { yardKeys } from './yardKeys';

/** Puts each event that the queue delivers into this person's cache. */
const useSyncedTrips = () => {
  const { absorb } = useYard().tripCache;
  useEffect(() => {
    receiptListeners.add(absorb);
    return () => void receiptListeners.delete(absorb);
  }, [absorb]);

  // A step taken elsewhere may free an event that is held here.
  const { view, wake } = useQueue();
  const { data: statuses } = useBoard((trips) =>
    trips.flatMap(({ id, status }) => (view.getState().byTrip.has(id) ? status : [])).join(),
  );
  useEffect(wake, [wake, statuses]);
};

interface LiveYardProps {
  token: string;
  children: ReactNode;
}

/** Keeps what the gate needs current, whichever screen is open, in case the signal goes. */
export const LiveYard = ({ token, children }: LiveYardProps) => {
  const { api, centers } = useYard();
  useQuery({
    queryKey: yardKeys.identity,
    queryFn: async () => {
      const identity = await api.me();
      refreshIdentity(token, identity);
      return identity;
    },
  });
  useQuery({
    queryKey: yardKeys.timeZones(centers.map(({ timezone }) => timezone)),
    queryFn: async () => {
      const tables = await api.timeZones();
      await keepTimeZones(tables);
      return tables;
    },
    refetchInterval: HOUR,
  });
  useBoard();
  useYardSetup();
  useLiveYard();
  useSyncedTrips();
  useTicking();
  useEffect(askToKeepStorage, []);
  return children;
};
