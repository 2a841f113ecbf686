import { can, type Day, type TripMatch } from '@outgate/domain';
import { memo } from 'react';
import type { ScrollViewProps } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Blank } from '../../../components/Blank';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { Failure } from '../../../components/Failure';
import { Hairline } from '../../../components/Hairline';
import { Skeleton } from '../../../components/Skeleton';
import { Txt } from '../../../components/Txt';
import { useYard } from '../../../data/cache/useYard';
import { useWideScreen } from '../../../hooks/useWideScreen';
import { TripCard } from '../../common/TripCard';
import { MatchedFields } from './MatchedFields';
import { TripTableHead, TripTableRow } from './TripTable';
import type { useTripSearch } from './useTripSearch';

/** The last card scrolls clear of the floating button. */
const CLEAR_OF_BUTTON = { paddingBottom: 88 };

interface TripResultsProps {
  search: ReturnType<typeof useTripSearch>;
  refreshControl: ScrollViewProps['refreshControl'];
  onClearFilters?: () => void;
  onShowFrom: (day: Day) => void;
}

/** What a search found, as cards or as a table. More is read as the end comes near. */
export const TripResults = ({
  search,
  refreshControl,
  onClearFilters,
  onShowFrom,
}: TripResultsProps) => {
  const wide = useWideScreen();
  const { trips, skippedFrom, error, heldOnly, hasMore, loadingMore, loadMore, reload } = search;

  const unread = error ? (
    <Failure error={error} onRetry={reload} />
  ) : (
    <Skeleton rows={5} height={wide ? 56 : 124} />
  );
  const stale = trips && error && (
    <Banner tone="bad" message={error.message} action={{ label: 'Retry', onPress: reload }} />
  );
  const partial = (
    <Txt variant="small" tone="second">
      Showing only the trips on Board.
    </Txt>
  );
  const notice = heldOnly ? partial : stale;
  const later = skippedFrom && (
    <>
      {notice}
      <Button
        label="Tomorrow and later"
        icon="arrow-up"
        variant="bare"
        size="small"
        onPress={() => onShowFrom(skippedFrom)}
      />
    </>
  );
  const more = (
    <Button
      label="Show more"
      variant="outline"
      size="medium"
      busy={loadingMore}
      onPress={loadMore}
    />
  );

  return (
    <>
      {wide && !!trips?.length && <TripTableHead />}
      <CardList
        data={trips}
        renderItem={({ item }) =>
          wide ? <TripTableRow trip={item} /> : <ListedCard trip={item} />
        }
        {...(wide && { ItemSeparatorComponent: Hairline, initialNumToRender: 16 })}
        windowSize={7}
        onEndReached={() => void (!error && loadMore())}
        refreshControl={refreshControl}
        contentContainerStyle={CLEAR_OF_BUTTON}
        ListHeaderComponent={later || notice}
        ListEmptyComponent={trips ? <NoTrips onClearFilters={onClearFilters} /> : unread}
        ListFooterComponent={hasMore ? more : null}
      />
    </>
  );
};

const ListedCard = memo(({ trip }: { trip: TripMatch }) => (
  <TripCard trip={trip} place="list">
    <MatchedFields trip={trip} />
  </TripCard>
));

ListedCard.displayName = 'ListedCard';

interface NoTripsProps {
  /** Given when filters may be what hides the trips. */
  onClearFilters?: () => void;
}

/** An empty list of trips, in the words for the person's role. */
const NoTrips = ({ onClearFilters }: NoTripsProps) => {
  const { role } = useYard().user;
  const title = role === 'traffic' ? 'No trips yet — create the first one' : 'No trips assigned';

  if (onClearFilters) {
    return (
      <Blank
        icon="search-outline"
        title={title}
        message="Nothing matches this search and these filters."
        action={{ label: 'Clear filters', onPress: onClearFilters }}
      />
    );
  }
  const message = can(role, 'planTrips')
    ? 'Choose New trip, or Import for a whole list.'
    : 'Trips show here as soon as Traffic creates them.';
  return <Blank icon="list-outline" title={title} message={message} />;
};
