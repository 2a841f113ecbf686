import { eventFiguresText, type EventFigures } from '@outgate/domain';
import { Txt } from '../../components/Txt';
import { STRUCK } from './TimelineRow';

interface EventDetailsProps extends EventFigures {
  note: string | null;
  voided?: boolean;
}

/** What was entered with an event: its figures on one line, then its note. */
export const EventDetails = ({ note, voided, ...figures }: EventDetailsProps) =>
  [eventFiguresText(figures), note].filter(Boolean).map((text, index) => (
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
