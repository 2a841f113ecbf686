import { eventSummaryText, type EnteredFields } from '@outgate/domain';
import { Txt } from '../../components/Txt';
import { STRUCK } from './TimelineRow';

interface EventDetailsProps extends EnteredFields {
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
