import { CHANGE_NAMES, FIELD_NAMES, fieldValueText, type TripChange } from '@outgate/domain';
import { Txt } from '../../../components/Txt';
import { useYard } from '../../yard/useYard';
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
export const ChangeRow = ({ change, last }: ChangeRowProps) => {
  const { timezone } = useYard().center;
  return (
    <TimelineRow
      title={CHANGE_NAMES[change.kind]}
      {...LOOKS[change.kind]}
      at={change.made_at}
      by={change.made_by_name}
      last={last}
    >
      {change.fields.map(({ field, from, to }) => (
        <Txt key={field} variant="small" tone="second" selectable>
          {FIELD_NAMES[field]}: {fieldValueText(field, from, timezone)} →{' '}
          <Txt variant="smallBold">{fieldValueText(field, to, timezone)}</Txt>
        </Txt>
      ))}
      {change.reason !== null && (
        <Txt variant="small" tone="second" selectable>
          Reason: {change.reason}
        </Txt>
      )}
    </TimelineRow>
  );
};
