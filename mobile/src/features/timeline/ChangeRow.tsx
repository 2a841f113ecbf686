import { CHANGE_NAMES, type TripChange } from '@outgate/domain';
import { Txt } from '../../components/Txt';
import { FieldChangeLine } from '../common/FieldChangeLine';
import { TimelineRow } from './TimelineRow';

const LOOKS = {
  edit: { icon: 'create-outline', tone: 'note' },
  billing_correction: { icon: 'create-outline', tone: 'billed' },
  cancellation: { icon: 'close-circle-outline', tone: 'cancelled' },
} as const;

interface ChangeRowProps {
  change: TripChange;
  last: boolean;
}

/** An edit or a correction with each field before and after, or the cancellation. */
export const ChangeRow = ({
  change: { kind, fields, reason, made_at, made_by_name },
  last,
}: ChangeRowProps) => (
  <TimelineRow
    title={CHANGE_NAMES[kind]}
    {...LOOKS[kind]}
    at={made_at}
    by={made_by_name}
    last={last}
  >
    {fields.map((change) => (
      <FieldChangeLine key={change.field} {...change} />
    ))}
    {reason !== null && (
      <Txt variant="small" tone="second" selectable>
        Reason: {reason}
      </Txt>
    )}
  </TimelineRow>
);
