import { STATUS_NAMES, type Trip } from '@outgate/domain';
import { FlatList, View, type ListRenderItem } from 'react-native';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { STATUS_ICONS } from '../../components/StatusPill';
import { Txt } from '../../components/Txt';
import { themedStyles } from '../../theme/themedStyles';
import { useTheme } from '../../theme/useTheme';
import { TripCard } from '../common/TripCard';
import { groupText, type BoardGroup } from './boardGroups';

interface BoardColumnsProps {
  groups: BoardGroup[];
}

/** Board on a desk or a wall: the six statuses side by side, each scrolling by itself. */
export const BoardColumns = ({ groups }: BoardColumnsProps) => (
  <View style={useStyles().columns}>
    {groups.map((group) => (
      <Column key={group.status} group={group} />
    ))}
  </View>
);

const renderCard: ListRenderItem<Trip> = ({ item }) => <TripCard trip={item} place="column" />;

const Column = ({ group }: { group: BoardGroup }) => {
  const styles = useStyles();
  const { status, trips, lateCount } = group;
  const backgroundColor = useTheme().tones[status].wash;

  return (
    <View role="group" aria-label={STATUS_NAMES[status]} style={styles.column}>
      <View
        accessible
        role="heading"
        aria-level={2}
        aria-label={groupText(group)}
        style={[styles.heading, { backgroundColor }]}
      >
        <View style={styles.name}>
          <Icon name={STATUS_ICONS[status]} tone={status} size={18} />
          <Txt variant="strong" tone={status}>
            {STATUS_NAMES[status]}
          </Txt>
        </View>
        <View style={styles.counts}>
          <Txt variant="display" tabular>
            {trips.length}
          </Txt>
          {lateCount > 0 && <Pill label={`${lateCount} late`} tone="late" icon="time" />}
        </View>
      </View>
      <FlatList
        data={trips}
        renderItem={renderCard}
        initialNumToRender={5}
        windowSize={3}
        contentContainerStyle={styles.cards}
        ListEmptyComponent={
          <Txt variant="small" tone="faint" center style={styles.none}>
            No trips
          </Txt>
        }
      />
    </View>
  );
};

const useStyles = themedStyles(({ radius, space }) => ({
  columns: { flex: 1, flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },
  column: { flex: 1, gap: space.sm },
  heading: { padding: space.md, paddingBottom: space.sm, borderRadius: radius.lg },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  cards: { gap: space.sm, paddingBottom: space.lg },
  none: { paddingVertical: space.xxl },
}));
