import { can } from '@outgate/domain';
import { Blank } from '../../../components/Blank';
import { useYard } from '../../../data/cache/useYard';

interface NoTripsProps {
  /** Given when filters may be what hides the trips. */
  onClearFilters?: () => void;
}

/** An empty list of trips, in the words for the person's role. */
export const NoTrips = ({ onClearFilters }: NoTripsProps) => {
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
