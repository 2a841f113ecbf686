import { FlatList, View, type ListRenderItem } from 'react-native';
import { Icon } from '../../components/Icon';
import { SkipLink } from '../../components/SkipLink';
import { Txt } from '../../components/Txt';
import { themedStyles } from '../../theme/themedStyles';
import { useTheme } from '../../theme/useTheme';
import { IconLine } from '../common/IconLine';
import { BoardCard } from './BoardCard';
import { groupText, type BoardGroup, type BoardItem } from './boardGroups';

interface BoardColumnsProps {
  groups: BoardGroup[];
}

/** Board on a desk: the six statuses side by side, each scrolling by itself. */
export const BoardColumns = ({ groups }: BoardColumnsProps) => (
  <View style={useStyles().columns}>
    {groups.map((group, at) => (
      <Column key={group.status} group={group} next={groups[(at + 1) % groups.length] ?? group} />
    ))}
  </View>
);

const renderCard: ListRenderItem<BoardItem> = ({ item }) => (
  <BoardCard item={item} place="column" />
);

const skipId = ({ status }: BoardGroup) => `skip-${status}`;

const Column = ({ group, next }: { group: BoardGroup; next: BoardGroup }) => {
  const styles = useStyles();
  const { title, icon, tone, items, overdueCount = 0, lateCount = 0 } = group;
  const backgroundColor = useTheme().tones[tone].wash;

  return (
    <View role="group" aria-label={title} style={styles.column}>
      <View
        accessible
        role="heading"
        aria-level={2}
        aria-label={groupText(group)}
        style={[styles.heading, { backgroundColor }]}
      >
        <View style={styles.name}>
          <Icon name={icon} tone={tone} size={18} />
          <Txt variant="strong" tone={tone}>
            {title}
          </Txt>
        </View>
        <View style={styles.counts}>
          <Txt variant="display" tabular>
            {items.length}
          </Txt>
          <View style={styles.troubles}>
            {overdueCount > 0 && (
              <IconLine
                icon="alert-circle"
                tone="bad"
                variant="captionStrong"
                text={`${overdueCount} overdue`}
              />
            )}
            {lateCount > 0 && (
              <IconLine
                icon="time"
                tone="late"
                variant="captionStrong"
                text={`${lateCount} late`}
              />
            )}
          </View>
        </View>
      </View>
      <SkipLink id={skipId(group)} label={`Skip to ${next.title}`} to={skipId(next)} />
      <FlatList
        data={items}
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
  troubles: { alignItems: 'flex-end', gap: 2 },
  cards: { gap: space.sm, paddingBottom: space.lg },
  none: { paddingVertical: space.xxl },
}));
