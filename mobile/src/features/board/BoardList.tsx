import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { SectionList, View, type ScrollViewProps } from 'react-native';
import { Button } from '../../components/Button';
import { themedStyles } from '../../theme/themedStyles';
import { BoardCard } from './BoardCard';
import type { BoardGroup, BoardItem } from './boardGroups';
import { GroupHeading } from './GroupHeading';

const FIRST_CARDS = 10;

interface BoardListProps {
  groups: BoardGroup[];
  /** How many cards stand side by side. */
  abreast: number;
  /** Whether a long group stops at its first cards until it is asked for the rest. */
  shortens: boolean;
  /** Scrolls away with the cards. */
  header: ReactElement;
  refreshControl: ScrollViewProps['refreshControl'];
}

const inRows = (items: BoardItem[], abreast: number) =>
  Array.from({ length: Math.ceil(items.length / abreast) }, (_, row) =>
    items.slice(row * abreast, (row + 1) * abreast),
  );

/** Board as one list, in which each group's heading stays in sight above its cards. */
export const BoardList = ({
  groups,
  abreast,
  shortens,
  header,
  refreshControl,
}: BoardListProps) => {
  const styles = useStyles();
  const [inFull, setInFull] = useState<string[]>([]);
  const sections = groups.map((group) => {
    const { title, items } = group;
    const shortened = shortens && items.length > FIRST_CARDS && !inFull.includes(title);
    const data = inRows(shortened ? items.slice(0, FIRST_CARDS) : items, abreast);
    return { key: title, group, shortened, data };
  });
  const list = useRef<SectionList<BoardItem[], (typeof sections)[number]>>(null);
  useScrollToTop(list);

  return (
    <SectionList
      ref={list}
      sections={sections}
      keyExtractor={([first]) => first?.id ?? ''}
      renderSectionHeader={({ section }) => <GroupHeading group={section.group} />}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map((item) => (
            <View key={item.id} style={[styles.cell, { width: `${100 / abreast}%` }]}>
              <BoardCard item={item} place="board" />
            </View>
          ))}
        </View>
      )}
      renderSectionFooter={({ section: { shortened, group } }) =>
        shortened ? (
          <Button
            label={`Show all ${group.items.length}`}
            variant="outline"
            size="small"
            icon="chevron-down"
            onPress={() => setInFull([...inFull, group.title])}
            style={styles.showAll}
          />
        ) : null
      }
      stickySectionHeadersEnabled
      // Android's clipping and sticky headings do not work together.
      removeClippedSubviews={false}
      initialNumToRender={6}
      maxToRenderPerBatch={5}
      // Leaves a slow phone free between the batches that are drawn ahead of the scroll.
      updateCellsBatchingPeriod={300}
      windowSize={7}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
};

const useStyles = themedStyles(({ space }) => ({
  content: { paddingBottom: space.md },
  row: { flexDirection: 'row', paddingHorizontal: space.lg - space.md / 2 },
  cell: { paddingHorizontal: space.md / 2, paddingBottom: space.md },
  showAll: { marginHorizontal: space.lg, marginBottom: space.md },
}));
