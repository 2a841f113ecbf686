import { DOCK_USE_NAMES, can, dockStates } from '@outgate/domain';
import { View, useWindowDimensions } from 'react-native';
import { Blank } from '../../components/Blank';
import { CardList } from '../../components/CardList';
import { ChipRow } from '../../components/ChipRow';
import { Failure } from '../../components/Failure';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useRefresh } from '../../components/useRefresh';
import { useYard } from '../../data/cache/useYard';
import { useProjectedTrips } from '../../data/queue/useQueue';
import { DockTile } from '../../features/board/DockTile';
import { StayAwake } from '../../features/board/StayAwake';
import { useBoardWithSetup } from '../../features/board/useBoardWithSetup';
import { useWideScreen } from '../../hooks/useWideScreen';
import type { ScreenProps } from '../../routes';
import { themedStyles } from '../../theme/themedStyles';

/** Every dock, with the unit at it and its minutes, as if this phone's queue had gone through. */
export const DocksScreen = ({ navigation, route }: ScreenProps<'Docks'>) => {
  const styles = useStyles();
  const wide = useWideScreen();
  const { fontScale } = useWindowDimensions();
  const { center, user } = useYard();
  const { yard, error, reload } = useBoardWithSetup();
  const trips = useProjectedTrips(yard?.trips);
  const refresh = useRefresh(reload);
  const only = route.params?.show;

  const frame = { title: 'Docks', subtitle: center.name, wide, actions: refresh.button };
  const states = yard ? dockStates(yard.docks, trips) : [];
  const inUse = (use?: string) => states.filter((state) => !use || state.use === use);
  const abreast = Math.max(1, Math.round((wide ? 6 : 2) / Math.max(1, fontScale)));

  if (!yard) {
    return (
      <Screen {...frame}>
        {error ? (
          <Failure error={error} onRetry={reload} />
        ) : (
          <Skeleton columns={abreast} height={132} />
        )}
      </Screen>
    );
  }

  if (states.length === 0) {
    const add = () => navigation.navigate('MoreTab', { screen: 'AdminDocks', initial: false });
    return (
      <Screen {...frame}>
        <Blank
          icon="business-outline"
          title="No docks yet"
          message="Loading cannot start until a supervisor has added one."
          action={can(user.role, 'administer') ? { label: 'Add docks', onPress: add } : undefined}
        />
      </Screen>
    );
  }

  const chips = [[undefined, 'All'] as const, ...Object.entries(DOCK_USE_NAMES)].map(
    ([value, label]) => ({ value, label, count: inUse(value).length }),
  );

  return (
    <Screen {...frame} scroll={false}>
      {wide && <StayAwake />}
      <CardList
        key={abreast}
        numColumns={abreast}
        data={inUse(only)}
        keyExtractor={({ dock }) => dock.id}
        renderItem={({ item }) => (
          <View style={abreast > 1 && [styles.cell, { width: `${100 / abreast}%` }]}>
            <DockTile state={item} />
          </View>
        )}
        columnWrapperStyle={abreast > 1 && styles.row}
        refreshControl={refresh.pull}
        ListHeaderComponent={
          <ChipRow
            label="Show"
            options={chips}
            value={only}
            onChange={(show) => navigation.setParams({ show })}
          />
        }
        ListEmptyComponent={<Blank icon="business-outline" title="None right now" />}
      />
    </Screen>
  );
};

const useStyles = themedStyles(({ space }) => ({
  row: { marginHorizontal: -space.md / 2 },
  cell: { paddingHorizontal: space.md / 2 },
}));
