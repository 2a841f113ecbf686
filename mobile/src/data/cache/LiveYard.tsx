import { HOUR } from '@outgate/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { askToKeepStorage } from '../../services/persistentStorage';
import { refreshIdentity } from '../../store/signedIn';
import { keepTimeZones } from '../../store/timeZones';
import { useBoard } from './useBoard';
import { useLiveYard } from './useLiveYard';
import { useTicking } from './useNow';
import { useSyncedTrips } from './useSyncedTrips';
import { useYard } from './useYard';
import { useYardSetup } from './useYardSetup';
import { yardKeys } from './yardKeys';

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
