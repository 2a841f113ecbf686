import { useQuery } from '@tanstack/react-query';
import { createElement, type ComponentType } from 'react';
import { Unreachable } from '../api/Unreachable';
import { Failure } from '../components/Failure';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { InTripsCenter } from '../features/yard/InTripsCenter';
import type { ScreenName, ScreenProps } from './routes';

type LaterScreenProps = ScreenProps<Exclude<ScreenName, 'Board'>>;

const RETRY_MS = 5000;

/** Fetches the rest of the app, trying until it has it: the gate must not need a signal later. */
export const useLaterScreens = () =>
  useQuery({
    queryKey: ['screens'],
    queryFn: async () => (await import('./laterScreens')).laterScreens,
    refetchInterval: ({ state }) => (state.data ? false : RETRY_MS),
    staleTime: 'static',
    gcTime: Infinity,
  });

/** Any screen but Board, which alone is in the first bundle. */
export const LaterScreen = (props: LaterScreenProps) => {
  const { data: screens, isError, refetch } = useLaterScreens();
  if (!screens) {
    return (
      <Screen title="Outgate">
        {isError ? <Failure error={new Unreachable()} onRetry={refetch} /> : <Skeleton />}
      </Screen>
    );
  }

  const { name, params } = props.route;
  const screen = createElement(screens[name] as ComponentType<LaterScreenProps>, props);
  if (!params || !('tripId' in params)) return screen;
  return <InTripsCenter tripId={params.tripId}>{screen}</InTripsCenter>;
};
