import { Card } from '../../components/Card';
import { Txt } from '../../components/Txt';
import { themedStyles } from '../../theme/themedStyles';
import { FlagList } from '../common/FlagList';
import { IconLine } from '../common/IconLine';
import { useMomentText } from '../common/useMomentText';
import { useOpenTrip } from '../common/useOpenTrip';
import type { FlaggedEvent } from './boardLists';
import { QueueMark } from './QueueMark';

interface FlaggedEventCardProps {
  event: FlaggedEvent;
}

/** A flagged event with no trip, which opens its detail. */
export const FlaggedEventCard = ({ event: { id, plate, flag } }: FlaggedEventCardProps) => {
  const styles = useStyles();
  const momentText = useMomentText();
  return (
    <Card onPress={useOpenTrip({ eventId: id })} style={styles.card}>
      {plate ? <Txt variant="strong">{plate}</Txt> : null}
      <FlagList flags={[flag]} />
      <QueueMark eventId={id} />
      <IconLine
        icon="time-outline"
        text={`${momentText(flag.raised_at)} · ${flag.raised_by_name}`}
      />
    </Card>
  );
};

const useStyles = themedStyles(({ space }) => ({
  card: { gap: space.sm, paddingVertical: space.md },
}));
