import type { Trip } from '@outgate/domain';
import { Button } from '../../components/Button';
import { useNextMoves } from '../common/useNextMoves';

interface LikelyMoveProps {
  trip: Trip;
}

/** The trip's next step. It belongs in the footer, under the same thumb for every truck. */
export const LikelyMove = ({ trip }: LikelyMoveProps) => {
  const [likely] = useNextMoves(trip);
  return likely && <Button {...likely} />;
};
