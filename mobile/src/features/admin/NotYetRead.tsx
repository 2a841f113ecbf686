import { Failure } from '../../components/Failure';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useYard } from '../yard/useYard';

interface NotYetReadProps {
  title: string;
  read: { error: Error | null; refetch: () => unknown };
}

/** An admin screen whose data is still on its way, or failed to come. */
export const NotYetRead = ({ title, read: { error, refetch } }: NotYetReadProps) => (
  <Screen title={title} subtitle={useYard().center.name}>
    {error ? <Failure error={error} onRetry={refetch} /> : <Skeleton rows={5} height={60} />}
  </Screen>
);
