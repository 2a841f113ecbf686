import { can } from '@outgate/domain';
import { Blank } from '../../components/Blank';
import { useYard } from '../../data/cache/useYard';
import { useYardNavigation } from '../../routes';
import type { BoardFilter } from './boardLists';

const NO_MATCH = {
  all: { icon: 'funnel-outline', title: 'No trips in this status' },
  overdue: { icon: 'checkmark-circle-outline', tone: 'good', title: 'No unit is overdue' },
  late: { icon: 'checkmark-circle-outline', tone: 'good', title: 'Nothing here is late' },
  flagged: { icon: 'shield-checkmark-outline', tone: 'good', title: 'Nothing here is flagged' },
  inside: { icon: 'enter-outline', title: 'No unit is inside' },
} as const;

interface EmptyBoardProps {
  /** What hides the trips, when there are some. */
  filter: BoardFilter | null;
  onClearFilters: () => void;
}

/** A Board with no card on it, and what to do about that. */
export const EmptyBoard = ({ filter, onClearFilters }: EmptyBoardProps) => {
  const navigation = useYardNavigation();
  const { user, isWall } = useYard();
  const plans = !isWall && can(user.role, 'planTrips');
  if (filter) {
    return (
      <Blank {...NO_MATCH[filter]} action={{ label: 'Clear filters', onPress: onClearFilters }} />
    );
  }
  const create = () => navigation.navigate('NewTrip');
  return (
    <Blank
      icon="grid-outline"
      title="The yard is clear"
      message="A trip shows here from its assignment until a day after it departs."
      action={plans ? { label: 'New trip', icon: 'add', onPress: create } : undefined}
    />
  );
};
