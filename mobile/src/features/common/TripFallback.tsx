import { Refusal } from '@outgate/domain';
import { Blank } from '../../components/Blank';
import { Failure } from '../../components/Failure';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';

interface TripFallbackProps {
  title: string;
  missingTitle?: string;
  error: Error | null;
  refetch: () => unknown;
}

/** The screen for a trip or event that is loading, not found, or unreachable. */
export const TripFallback = ({
  title,
  missingTitle = 'Trip not found',
  error,
  refetch,
}: TripFallbackProps) => {
  const missing = error instanceof Refusal && error.code === 'not_found';
  return (
    <Screen title={title}>
      {missing && (
        <Blank
          icon="search-outline"
          title={missingTitle}
          message="The link may be wrong, or for a center that you do not work in."
        />
      )}
      {error && !missing && <Failure error={error} onRetry={refetch} />}
      {!error && <Skeleton />}
    </Screen>
  );
};
