import { can } from '@outgate/domain';
import { Blank } from '../../../components/Blank';
import { useYardNavigation } from '../../../navigation/routes';
import { useYard } from '../../yard/useYard';

interface NoTripsProps {
  /** Given when filters may be what hides the trips. */
  onClearFilters?: () => void;
}

/** An empty list of trips, in the words for the person's role. */
export const NoTrips = ({ onClearFilters }: NoTripsProps) => {
  const navigation = useYardNavigation();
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
  const create = { label: 'Create a trip', onPress: () => navigation.navigate('NewTrip') };
  return (
    <Blank icon="list-outline" title={title} action={can(role, 'planTrips') ? create : undefined} />
  );
};
