import {
  isBackdated,
  syncedLate,
  type LoggedEvent,
  type TripEvent,
  type YardEvent,
} from '@outgate/domain';
import { Txt } from '../../components/Txt';
import type { Ink } from '../../theme/theme';
import { useMomentText } from '../common/useMomentText';

interface EventRemarksProps {
  event: TripEvent | YardEvent | LoggedEvent;
}

/** Says if an event was backdated, synced late or voided. */
export const EventRemarks = ({ event }: EventRemarksProps) => {
  const moment = useMomentText();
  return (
    <>
      {isBackdated(event) && (
        <Remark mark="Backdated" tone="note" text={`· entered ${moment(event.captured_at)}`} />
      )}
      {syncedLate(event) && (
        <Remark mark="Synced late" tone="note" text={`· received ${moment(event.synced_at)}`} />
      )}
      {event.voided_at !== null && (
        <Remark
          mark="Voided"
          tone="bad"
          text={`${moment(event.voided_at)} by ${event.voided_by_name}: ${event.void_reason}`}
        />
      )}
    </>
  );
};

interface RemarkProps {
  mark: string;
  tone: Ink;
  text: string;
}

/** A coloured label on an event, with its explanation. */
export const Remark = ({ mark, tone, text }: RemarkProps) => (
  <Txt variant="caption" tone="second">
    <Txt variant="captionStrong" tone={tone}>
      {mark}
    </Txt>{' '}
    {text}
  </Txt>
);
