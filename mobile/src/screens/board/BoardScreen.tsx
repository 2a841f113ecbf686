import { YARD_STATUSES, clockText } from '@outgate/domain';
import { View, useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { Failure } from '../../components/Failure';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Txt } from '../../components/Txt';
import { useRefresh } from '../../components/useRefresh';
import { useYard } from '../../data/cache/useYard';
import type { SetupPrompts } from '../../features/admin/SetupPrompts';
import { BoardColumns } from '../../features/board/BoardColumns';
import { boardGroups, listedGroups } from '../../features/board/boardGroups';
import { BoardList } from '../../features/board/BoardList';
import { BOARD_FILTERS, type BoardFilter } from '../../features/board/boardLists';
import { EmptyBoard } from '../../features/board/EmptyBoard';
import { FilterTabs } from '../../features/board/FilterTabs';
import { StatusCounts } from '../../features/board/StatusCounts';
import { StayAwake } from '../../features/board/StayAwake';
import { useBoardLists } from '../../features/board/useBoardLists';
import { useTextScale } from '../../hooks/useTextScale';
import { useWideScreen } from '../../hooks/useWideScreen';
import type { ScreenProps } from '../../routes';
import { themedStyles } from '../../theme/themedStyles';

/** The least width of window for each card that stands beside another. */
const CARD_WIDTH = 320;

interface BoardScreenProps extends ScreenProps<'Board'> {
  /** Given once its code has loaded. */
  Prompts?: typeof SetupPrompts;
}

/** The live yard, by status: a list on a phone, six columns on a desk. */
export const BoardScreen = ({ navigation, route: { params }, Prompts }: BoardScreenProps) => {
  const styles = useStyles();
  const wide = useWideScreen();
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  const { center } = useYard();
  const { lists, now, error, reload } = useBoardLists();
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

  if (!lists) {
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

  const filter = BOARD_FILTERS.find((each) => each === params?.show) ?? 'all';
  const show = (next: BoardFilter) =>
    navigation.setParams({ show: next === 'all' ? undefined : next, status: undefined });
  // The other filters are lists to be read through, so they are neither shortened nor in columns.
  const byStatus = filter === 'all' || filter === 'late';
  const only = YARD_STATUSES.find((status) => byStatus && !wide && status === params?.status);
  const groups = boardGroups(lists, filter);
  const listed = listedGroups(groups, filter, only);
  const isClear = Object.values(lists.counts).every((count) => count === 0);

  const header = (
    <View style={styles.header}>
      {filter === 'all' && Prompts && <Prompts lateTrips={lists.late} now={now} />}
      {byStatus && !wide && !isClear && (
        <StatusCounts
          groups={groups}
          only={only}
          onChange={(status) => navigation.setParams({ status })}
        />
      )}
      {listed.length === 0 && (
        <EmptyBoard
          filter={isClear || (filter === 'all' && !only) ? null : filter}
          onClearFilters={() => show('all')}
        />
      )}
    </View>
  );

  return (
    <Screen {...frame} scroll={false}>
      {wide && <StayAwake />}
      {!isClear && (
        <View style={[styles.toolbar, wide && styles.wideToolbar]}>
          <FilterTabs counts={lists.counts} value={filter} onChange={show} />
          {wide && (
            <Txt variant="headline" tabular>
              {clockText(now, center.timezone)}
            </Txt>
          )}
        </View>
      )}
      {/* Keyed, so that each filter starts at its top, and with only a screenful to draw. */}
      {byStatus && wide && listed.length > 0 ? (
        <>
          {header}
          <BoardColumns key={filter} groups={groups} />
        </>
      ) : (
        <BoardList
          key={filter}
          groups={listed}
          abreast={wide ? Math.floor(width / (CARD_WIDTH * textScale)) : 1}
          shortens={byStatus && !only}
          header={header}
          refreshControl={refresh.pull}
        />
      )}
    </Screen>
  );
};

const useStyles = themedStyles(({ colors, space }) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  wideToolbar: { paddingHorizontal: space.lg },
  header: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
}));
