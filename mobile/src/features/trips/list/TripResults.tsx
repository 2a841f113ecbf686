import type { ScrollViewProps } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { Failure } from '../../../components/Failure';
import { Hairline } from '../../../components/Hairline';
import { Skeleton } from '../../../components/Skeleton';
import { Txt } from '../../../components/Txt';
import { useWideScreen } from '../../../hooks/useWideScreen';
import { TripCard } from '../../common/TripCard';
import { NoTrips } from './NoTrips';
import { TripTableHead, TripTableRow } from './TripTable';
import type { useTripSearch } from './useTripSearch';

/** The last card scrolls clear of the floating button. */
const CLEAR_OF_BUTTON = { paddingBottom: 88 };

interface TripResultsProps {
  search: ReturnType<typeof useTripSearch>;
  refreshControl: ScrollViewProps['refreshControl'];
  onClearFilters?: () => void;
}

/** What a search found, as cards or as a table. More is read as the end comes near. */
export const TripResults = ({ search, refreshControl, onClearFilters }: TripResultsProps) => {
  const wide = useWideScreen();
  const { trips, error, heldOnly, hasMore, loadingMore, loadMore, reload } = search;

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
          wide ? <TripTableRow trip={item} /> : <TripCard trip={item} place="list" />
        }
        {...(wide && { ItemSeparatorComponent: Hairline, initialNumToRender: 16 })}
        windowSize={7}
        onEndReached={() => void (!error && loadMore())}
        refreshControl={refreshControl}
        contentContainerStyle={CLEAR_OF_BUTTON}
        ListHeaderComponent={heldOnly ? partial : stale}
        ListEmptyComponent={trips ? <NoTrips onClearFilters={onClearFilters} /> : unread}
        ListFooterComponent={hasMore ? more : null}
      />
    </>
  );
};
