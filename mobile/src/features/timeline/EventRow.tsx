import { voidProblem, withSealHidden, type TripEvent, type YardEvent } from '@outgate/domain';
import { memo } from 'react';
import { Button } from '../../components/Button';
import { useNow } from '../../data/cache/useNow';
import { useYard } from '../../data/cache/useYard';
import { eventLook } from '../common/eventLook';
import { EventDetails } from './EventDetails';
import { EventRemarks } from './EventRemarks';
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
  const voidable = useNow((now) => !event.voided && !voidProblem(user, event, now));
  const { icon, tone } = eventLook(event.type_key);
  // Its author still sees it while they can void it, to catch a typing mistake.
  const shown = voidable ? event : withSealHidden(event, hiddenSeal);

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
      <EventDetails {...shown} />
      <PhotoStrip of={name} photos={event.photo_paths.map((path) => ({ path }))} />
      <EventRemarks event={shown} />
    </TimelineRow>
  );
});

EventRow.displayName = 'EventRow';
