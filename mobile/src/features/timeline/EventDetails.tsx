import { eventSummaryText, type EventSummaryFields } from '@outgate/domain';
import { Txt } from '../../components/Txt';
import { STRUCK } from './TimelineRow';

interface EventDetailsProps extends EventSummaryFields {
  note: string | null;
  voided?: boolean;
}

/** What was entered with an event: its summary on one line, then its note. */
export const EventDetails = ({ note, voided, ...summary }: EventDetailsProps) =>
  [eventSummaryText(summary), note].filter(Boolean).map((text, index) => (
    <Txt
      key={index}
      variant="small"
      tone={voided ? 'second' : 'main'}
      selectable
      style={voided && STRUCK}
    >
      {text}
    </Txt>
  ));
