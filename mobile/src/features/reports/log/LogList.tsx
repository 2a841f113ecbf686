import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Blank } from '../../../components/Blank';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { Failure } from '../../../components/Failure';
import { Hairline } from '../../../components/Hairline';
import { Skeleton } from '../../../components/Skeleton';
import { useWideScreen } from '../../../hooks/useWideScreen';
import type { useEventLog } from '../useReport';
import { LoggedEventCard, LoggedEventRow, LogTableHead } from './loggedEvent';

interface LogListProps {
  log: ReturnType<typeof useEventLog>;
  refreshControl: ScrollViewProps['refreshControl'];
  /** Given while the log is narrowed to a type. */
  onShowAll?: () => void;
  /** The controls, which scroll away to leave a small phone room for the events. */
  children: ReactNode;
}

/** The log as cards, or at a desk as a table. More is read as the end comes near. */
export const LogList = ({ log, refreshControl, onShowAll, children }: LogListProps) => {
  const wide = useWideScreen();
  const { data: events, error, hasNextPage, isFetching, isFetchNextPageError, refetch } = log;
  const Item = wide ? LoggedEventRow : LoggedEventCard;
  const readOn = () => hasNextPage && !isFetching && log.fetchNextPage();
  const failed = (title: string, onPress: () => unknown) =>
    error && (
      <Banner
        tone="bad"
        title={title}
        message={error.message}
        action={{ label: 'Retry', onPress }}
      />
    );

  const nothing = events ? (
    <Blank
      icon="reader-outline"
      title={onShowAll ? 'No such events in this range' : 'No events in this range'}
      message="Try other dates. An event is listed on the day it occurred."
      action={onShowAll && { label: 'Show all types', onPress: onShowAll }}
    />
  ) : error ? (
    <Failure title="The log could not be loaded" error={error} onRetry={refetch} />
  ) : (
    <Skeleton rows={5} height={wide ? 56 : 96} />
  );
  const more = isFetchNextPageError ? (
    failed('Earlier events could not be loaded', readOn)
  ) : (
    <Button label="Show more" variant="outline" size="medium" busy={isFetching} onPress={readOn} />
  );

  return (
    <CardList
      data={events}
      renderItem={({ item }) => <Item event={item} />}
      {...(wide && { ItemSeparatorComponent: Hairline, initialNumToRender: 16 })}
      windowSize={7}
      onEndReached={() => void (!error && readOn())}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <>
          {children}
          {events && !isFetchNextPageError && failed('Newer events may be missing', refetch)}
          {wide && !!events?.length && <LogTableHead />}
        </>
      }
      ListEmptyComponent={nothing}
      ListFooterComponent={hasNextPage ? more : null}
    />
  );
};
