import { flagWording, type FlagClearing } from '@outgate/domain';
import { Txt } from '../../components/Txt';
import { TimelineRow } from './TimelineRow';

interface ClearingRowProps {
  clearing: FlagClearing;
  last: boolean;
}

/** Which flag was cleared, by whom and why. */
export const ClearingRow = ({ clearing, last }: ClearingRowProps) => (
  <TimelineRow
    title="Flag cleared"
    icon="flag-outline"
    tone="good"
    at={clearing.cleared_at}
    by={clearing.cleared_by_name}
    last={last}
  >
    <Txt variant="small">{flagWording(clearing)}</Txt>
    <Txt variant="small" tone="second" selectable>
      Reason: {clearing.reason}
    </Txt>
  </TimelineRow>
);
