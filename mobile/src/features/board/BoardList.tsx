import type { Trip } from '@outgate/domain';
import { useScrollToTop } from '@react-navigation/native';
import { memo, useRef, type ReactElement } from 'react';
import { SectionList, View, type ScrollViewProps } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';
import { TripCard } from '../common/TripCard';
import type { BoardGroup } from './boardGroups';
import { GroupHeading } from './GroupHeading';

interface BoardListProps {
  groups: BoardGroup[];
  /** Scrolls away with the cards. */
  header: ReactElement;
  refreshControl: ScrollViewProps['refreshControl'];
}

/** Board on a phone: one list, in which each status's heading stays in sight above its cards. */
export const BoardList = ({ groups, header, refreshControl }: BoardListProps) => {
  const styles = useStyles();
  const list = useRef<SectionList<Trip, BoardGroup>>(null);
  useScrollToTop(list);

  return (
    <SectionList
      ref={list}
      sections={groups
        .filter(({ trips }) => trips.length > 0)
        .map((group) => ({ ...group, key: group.status, data: group.trips }))}
      keyExtractor={(trip) => trip.id}
      renderSectionHeader={({ section }) => <GroupHeading group={section} />}
      renderItem={({ item }) => <Row trip={item} />}
      stickySectionHeadersEnabled
      // Android's clipping and sticky headings do not work together.
      removeClippedSubviews={false}
      initialNumToRender={6}
      maxToRenderPerBatch={5}
      windowSize={7}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
};

const Row = memo(({ trip }: { trip: Trip }) => (
  <View style={useStyles().row}>
    <TripCard trip={trip} place="board" />
  </View>
));

Row.displayName = 'Row';

const useStyles = themedStyles(({ space }) => ({
  content: { paddingBottom: space.md },
  row: { paddingHorizontal: space.lg, paddingBottom: space.md },
}));
