import { useQuery } from '@tanstack/react-query';
import { createElement, type ComponentType } from 'react';
import { Unreachable } from '../api/Unreachable';
import { Failure } from '../components/Failure';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { InTripsCenter } from '../data/cache/InCenter';
import { useBoardWithSetup } from '../features/board/useBoardWithSetup';
import type { ScreenName, ScreenProps } from '../routes';
import { BoardScreen } from '../screens/board/BoardScreen';

type LazyScreenProps = ScreenProps<Exclude<ScreenName, 'Board'>>;

const RETRY_MS = 5000;

/** Loads the other screens, retrying until it succeeds, so that the gate works offline later. */
const useLazyScreens = ({ enabled = true } = {}) =>
  useQuery({
    enabled,
    queryKey: ['screens'],
    queryFn: () => import('./lazyScreens'),
    refetchInterval: ({ state }) => (state.data ? false : RETRY_MS),
    staleTime: 'static',
    gcTime: Infinity,
  });

/** Starts that load once Board has its data, so that on a weak signal the trips come first. */
export const PreloadLazyScreens = () => {
  const { yard, error } = useBoardWithSetup();
  useLazyScreens({ enabled: Boolean(yard ?? error) });
  return null;
};

/** Board shows without its setup prompts, which few people see, until the other screens load. */
export const BoardWithPrompts = (props: ScreenProps<'Board'>) => (
  <BoardScreen {...props} Prompts={useLazyScreens({ enabled: false }).data?.SetupPrompts} />
);

/** Any screen but Board, which alone is in the first bundle. */
export const LazyScreen = (props: LazyScreenProps) => {
  const { data: loaded, isError, refetch } = useLazyScreens();
  if (!loaded) {
    return (
      <Screen title="Outgate">
        {isError ? <Failure error={new Unreachable()} onRetry={refetch} /> : <Skeleton />}
      </Screen>
    );
  }

  const { name, params } = props.route;
  const screen = createElement(loaded.lazyScreens[name] as ComponentType<LazyScreenProps>, props);
  if (!params || !('tripId' in params)) return screen;
  return <InTripsCenter tripId={params.tripId}>{screen}</InTripsCenter>;
};
