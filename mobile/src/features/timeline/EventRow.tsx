import {
  isBackdated,
  sealAsShown,
  syncedLate,
  voidProblem,
  type TripEvent,
  type YardEvent,
} from '@outgate/domain';
import { memo } from 'react';
import { Button } from '../../components/Button';
import { Txt } from '../../components/Txt';
import { useNow } from '../../data/cache/useNow';
import { useYard } from '../../data/cache/useYard';
import type { Ink } from '../../theme/theme';
import { eventLook } from '../common/eventLook';
import { useMomentText } from '../common/useMomentText';
import { EventDetails } from './EventDetails';
import { PhotoStrip } from './PhotoStrip';
import { TimelineRow } from './TimelineRow';

interface EventRowProps {
  event: TripEvent | YardEvent;
  name: string;
  hiddenSeal: string | null;
  last: boolean;
  onVoid: (eventId: string) => void;
}

/** A stored event. "Void" is offered for as long as this person may void it. */
export const EventRow = memo(({ event, name, hiddenSeal, last, onVoid }: EventRowProps) => {
  const { user } = useYard();
  const moment = useMomentText();
  const voidable = useNow((now) => !event.voided && !voidProblem(user, event, now));
  const { icon, tone } = eventLook(event.type_key);
  // Its author still sees it while they can void it, to catch a typing mistake.
  const seal = voidable ? event.seal_no : sealAsShown(event.seal_no, hiddenSeal);

  return (
    <TimelineRow
      title={name}
      icon={icon}
      tone={event.voided ? 'neutral' : tone}
      at={event.occurred_at}
      by={event.recorded_by_name}
      struck={event.voided}
      last={last}
      action={
        voidable && (
          <Button
            label="Void"
            aria-label={`Void ${name}`}
            variant="bare"
            size="small"
            tone="faint"
            onPress={() => onVoid(event.id)}
          />
        )
      }
    >
      <EventDetails {...event} seal_no={seal} />
      <PhotoStrip of={name} photos={event.photo_paths.map((path) => ({ path }))} />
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
    </TimelineRow>
  );
});

EventRow.displayName = 'EventRow';

interface RemarkProps {
  mark: string;
  tone: Ink;
  text: string;
}

/** A coloured label on a timeline row, with its explanation. */
const Remark = ({ mark, tone, text }: RemarkProps) => (
  <Txt variant="caption" tone="second">
    <Txt variant="captionStrong" tone={tone}>
      {mark}
    </Txt>{' '}
    {text}
  </Txt>
);
