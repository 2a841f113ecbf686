import { DOCK_USE_NAMES, awaitsDock, can, dockStates, isOverdue, type Dock } from '@outgate/domain';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Blank } from '../../components/Blank';
import { ChipRow } from '../../components/ChipRow';
import { Failure } from '../../components/Failure';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { useRefresh } from '../../components/useRefresh';
import { useNow } from '../../data/cache/useNow';
import { useYard } from '../../data/cache/useYard';
import { useInside } from '../../data/cache/useInside';
import { DispatchSheet } from '../../features/board/DispatchSheet';
import { DockGrid } from '../../features/board/DockGrid';
import { StayAwake } from '../../features/board/StayAwake';
import { useBoardWithSetup } from '../../features/board/useBoardWithSetup';
import { WaitingUnits } from '../../features/board/WaitingUnits';
import { useTextScale } from '../../hooks/useTextScale';
import { useWideScreen } from '../../hooks/useWideScreen';
import type { ScreenProps } from '../../routes';
import { themedStyles } from '../../theme/themedStyles';

const NARROWEST_TILE = 122;
const LIST_WIDTH = 300;
/** What the side rail and the list of units leave out of a wide window. */
const BESIDE_DOCKS = 110 + LIST_WIDTH;

/** Every dock and the units that wait for one, as if this phone's queue had gone through. */
export const DocksScreen = ({ navigation, route }: ScreenProps<'Docks'>) => {
  const styles = useStyles();
  const wide = useWideScreen();
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  const { center, user, isWall } = useYard();
  const subscribed = useIsFocused();
  const { yard, error, reload } = useBoardWithSetup({ subscribed });
  const docks = yard?.docks;
  const { trips } = useInside({ subscribed });
  const states = useMemo(() => dockStates(docks ?? [], trips), [docks, trips]);
  const overdue = useNow(useShallow((now) => trips.filter((trip) => isOverdue(trip, now))));
  const refresh = useRefresh(reload);
  const [chosenDock, setChosenDock] = useState<Dock>();
  const only = route.params?.show;

  const frame = { title: 'Docks', subtitle: center.name, wide, actions: refresh.button };
  const room = wide ? width - BESIDE_DOCKS : Math.min(width, 4 * NARROWEST_TILE);
  const columns = Math.max(1, Math.min(8, Math.floor(room / NARROWEST_TILE / textScale)));

  if (!yard) {
    return (
      <Screen {...frame}>
        {error ? (
          <Failure error={error} onRetry={reload} />
        ) : (
          <Skeleton columns={columns} height={84} />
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

  const inUse = (use?: string) => states.filter((state) => !use || state.use === use);
  const chips = [[undefined, 'All'] as const, ...Object.entries(DOCK_USE_NAMES)].map(
    ([value, label]) => ({ value, label, count: inUse(value).length }),
  );
  const waiting = trips.filter(awaitsDock);
  const chosen = states.find(({ dock }) => dock.id === chosenDock?.id);
  const dispatches = can(user.role, 'workGate') && !isWall;

  const grid = (
    <>
      <ChipRow
        label="Show"
        options={chips}
        value={only}
        onChange={(show) => navigation.setParams({ show })}
      />
      <DockGrid
        states={inUse(only)}
        columns={columns}
        onDispatch={dispatches ? setChosenDock : undefined}
      />
    </>
  );
  const waitingUnits = (
    <Section title={`Waiting for a dock · ${waiting.length}`}>
      <WaitingUnits trips={waiting} first={wide ? 10 : 2} />
    </Section>
  );
  const overdueUnits = overdue.length > 0 && (
    <Section title={`Overdue · ${overdue.length}`}>
      <WaitingUnits trips={overdue} first={wide ? 10 : 2} />
    </Section>
  );

  return (
    <>
      <Screen {...frame} scroll={!wide} refreshControl={refresh.pull}>
        {wide ? (
          <View style={styles.abreast}>
            <StayAwake />
            <ScrollView contentContainerStyle={styles.pane}>{grid}</ScrollView>
            <ScrollView style={styles.units} contentContainerStyle={styles.pane}>
              {waitingUnits}
              {overdueUnits}
            </ScrollView>
          </View>
        ) : (
          <>
            {waitingUnits}
            {grid}
            {overdueUnits}
          </>
        )}
      </Screen>
      {chosen && (
        <DispatchSheet
          yard={yard}
          state={chosen}
          waiting={waiting}
          onClose={() => setChosenDock(undefined)}
        />
      )}
    </>
  );
};

const useStyles = themedStyles(({ colors, space }) => ({
  abreast: { flex: 1, flexDirection: 'row' },
  pane: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  units: {
    flexGrow: 0,
    flexShrink: 0,
    width: LIST_WIDTH,
    borderLeftWidth: 1,
    borderColor: colors.hairline,
  },
}));
