import { Refusal } from '@outgate/domain';
import { Blank } from '../../components/Blank';
import { Failure } from '../../components/Failure';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';

interface TripFallbackProps {
  title: string;
  error: Error | null;
  refetch: () => unknown;
}

/** A screen about a trip that is not here: still being read, not found, or out of reach. */
export const TripFallback = ({ title, error, refetch }: TripFallbackProps) => {
  const missing = error instanceof Refusal && error.code === 'not_found';
  return (
    <Screen title={title}>
      {missing && (
        <Blank
          icon="search-outline"
          title="Trip not found"
          message="The link may be wrong, or for a center that you do not work in."
        />
      )}
      {error && !missing && <Failure error={error} onRetry={refetch} />}
      {!error && <Skeleton />}
    </Screen>
  );
};
