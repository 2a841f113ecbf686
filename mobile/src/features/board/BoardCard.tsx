import { TripCard } from '../common/TripCard';
import type { BoardItem } from './boardGroups';
import { FlaggedEventCard } from './FlaggedEventCard';
import { InsideCard } from './InsideCard';

interface BoardCardProps {
  item: BoardItem;
  place: 'board' | 'column';
}

/** The card for whatever a group holds. */
export const BoardCard = ({ item, place }: BoardCardProps) => {
  if ('code' in item) return <TripCard trip={item} place={place} />;
  return 'flag' in item ? <FlaggedEventCard event={item} /> : <InsideCard unit={item} />;
};
