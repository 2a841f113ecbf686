import { Banner } from '../../components/Banner';
import { Blank } from '../../components/Blank';
import { CardList } from '../../components/CardList';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useYard } from '../../data/cache/useYard';
import { useChangeLog } from '../../features/admin/adminQueries';
import { LogCard } from '../../features/admin/LogCard';
import { logLines } from '../../features/admin/logLines';
import { QueryFallback } from '../../features/admin/QueryFallback';

/** Every admin change to the center, newest first. */
export const AdminLogScreen = () => {
  const { center, centers } = useYard();
  const log = useChangeLog();
  if (!log.data) return <QueryFallback title="Change log" read={log} />;

  const readOn = () => {
    if (log.hasNextPage && !log.isFetching && !log.error) void log.fetchNextPage();
  };
  const retry = log.isFetchNextPageError ? log.fetchNextPage : log.refetch;

  return (
    <Screen
      title="Change log"
      subtitle={center.name}
      scroll={false}
      banner={
        log.error && (
          <Banner
            tone="bad"
            title="Some changes may be missing"
            message={log.error.message}
            action={{ label: 'Retry', onPress: retry }}
          />
        )
      }
    >
      <CardList
        // Nothing in the list takes the focus, so the list must, to scroll from a keyboard.
        tabIndex={0}
        data={logLines(log.data, centers)}
        renderItem={({ item }) => <LogCard line={item} />}
        onEndReached={readOn}
        ListEmptyComponent={
          <Blank
            icon="reader-outline"
            title="No changes yet"
            message="Changes to docks, event types, thresholds, people and keys are listed here."
          />
        }
        ListFooterComponent={log.isFetchingNextPage ? <Skeleton rows={1} height={80} /> : null}
      />
    </Screen>
  );
};
