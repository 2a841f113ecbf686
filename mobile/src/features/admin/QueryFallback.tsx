import { Failure } from '../../components/Failure';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useYard } from '../../data/cache/useYard';

interface QueryFallbackProps {
  title: string;
  read: { error: Error | null; refetch: () => unknown };
}

/** An admin screen whose data is still on its way, or failed to come. */
export const QueryFallback = ({ title, read: { error, refetch } }: QueryFallbackProps) => (
  <Screen title={title} subtitle={useYard().center.name}>
    {error ? <Failure error={error} onRetry={refetch} /> : <Skeleton rows={5} height={60} />}
  </Screen>
);
