import { YARD_STATUSES, clockText } from '@outgate/domain';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ChipRow } from '../../components/ChipRow';
import { Failure } from '../../components/Failure';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Txt } from '../../components/Txt';
import { useRefresh } from '../../components/useRefresh';
import { useYard } from '../../data/cache/useYard';
import { PlanAheadOffer } from '../../features/admin/PlanAhead';
import { SetupChecklist } from '../../features/admin/SetupChecklist';
import { BoardColumns } from '../../features/board/BoardColumns';
import { boardGroups, type BoardFilter } from '../../features/board/boardGroups';
import { BoardList } from '../../features/board/BoardList';
import { EmptyBoard } from '../../features/board/EmptyBoard';
import { StatusCounts } from '../../features/board/StatusCounts';
import { StayAwake } from '../../features/board/StayAwake';
import { useBoardTime } from '../../features/board/useBoardTime';
import { useBoardWithSetup } from '../../features/board/useBoardWithSetup';
import { useWideScreen } from '../../hooks/useWideScreen';
import type { ScreenProps } from '../../routes';
import { themedStyles } from '../../theme/themedStyles';

/** The live yard, by status: a list on a phone, six columns on a desk or a wall. */
export const BoardScreen = ({ navigation, route: { params } }: ScreenProps<'Board'>) => {
  const styles = useStyles();
  const wide = useWideScreen();
  const { center } = useYard();
  const { yard, error, reload } = useBoardWithSetup();
  const now = useBoardTime(yard?.trips, yard?.thresholds);
  const refresh = useRefresh(reload);

  const frame = {
    title: 'Board',
    subtitle: center.name,
    wide,
    actions: (
      <>
        {wide && (
          <Button
            label="Wall view"
            variant="bare"
            size="small"
            onPress={() => navigation.navigate('Wall', { center: center.code })}
          />
        )}
        <Button
          label="Docks"
          variant="bare"
          size="small"
          onPress={() => navigation.navigate('Docks')}
        />
        {refresh.button}
      </>
    ),
  };

  if (!yard) {
    return (
      <Screen {...frame}>
        {error ? (
          <Failure error={error} onRetry={reload} />
        ) : (
          <Skeleton rows={4} columns={wide ? YARD_STATUSES.length : 1} height={124} />
        )}
      </Screen>
    );
  }

  const filter = params?.show === 'late' || params?.show === 'flagged' ? params.show : 'all';
  const only = wide ? undefined : YARD_STATUSES.find((status) => status === params?.status);
  const { groups, counts } = boardGroups(yard.trips, yard.thresholds, filter, now);
  const shown = groups.filter(({ status }) => !only || status === only);
  const blank = wide ? counts.all === 0 : shown.every(({ trips }) => trips.length === 0);

  const header = (
    <View style={styles.header}>
      <SetupChecklist />
      <PlanAheadOffer trips={yard.trips} thresholds={yard.thresholds} now={now} />
      {!wide && counts.all > 0 && (
        <StatusCounts
          groups={groups}
          only={only}
          onChange={(status) => navigation.setParams({ status })}
        />
      )}
      {counts.all > 0 && (
        <View style={wide && styles.toolbar}>
          <ChipRow<BoardFilter>
            label="Show"
            value={filter}
            onChange={(show) => navigation.setParams({ show: show === 'all' ? undefined : show })}
            options={[
              { value: 'all', label: 'All', count: counts.all },
              { value: 'late', label: 'Late', icon: 'time-outline', count: counts.late },
              { value: 'flagged', label: 'Flagged', icon: 'flag-outline', count: counts.flagged },
            ]}
          />
          {wide && (
            <Txt variant="headline" tabular>
              {clockText(now, center.timezone)}
            </Txt>
          )}
        </View>
      )}
      {blank && (
        <EmptyBoard
          filter={counts.all > 0 ? filter : null}
          onClearFilters={() => navigation.setParams({ show: undefined, status: undefined })}
        />
      )}
    </View>
  );

  return (
    <Screen {...frame} scroll={false}>
      {wide && <StayAwake />}
      {wide && !blank ? (
        <>
          {header}
          <BoardColumns groups={groups} />
        </>
      ) : (
        <BoardList groups={shown} header={header} refreshControl={refresh.pull} />
      )}
    </Screen>
  );
};

const useStyles = themedStyles(({ space }) => ({
  header: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  toolbar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
