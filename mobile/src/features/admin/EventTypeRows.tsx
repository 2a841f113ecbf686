import { countOf, type EventType } from '@outgate/domain';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { eventLook } from '../common/eventLook';

const rulesText = ({ requires_photo, raises_flag, checklist }: EventType) =>
  [
    requires_photo && 'Requires a photo',
    raises_flag && 'Raises a flag',
    checklist.length > 0 && `Checklist of ${countOf(checklist.length, 'point')}`,
  ]
    .filter(Boolean)
    .join(' · ');

interface EventTypeRowsProps {
  title: string;
  types: EventType[];
  onChoose: (type: EventType) => void;
}

/** One group of event types. */
export const EventTypeRows = ({ title, types, onChoose }: EventTypeRowsProps) =>
  types.length > 0 && (
    <Section title={title}>
      <ListGroup>
        {types.map((type) => (
          <ListRow
            key={type.id}
            {...eventLook(type.key)}
            title={type.label}
            detail={rulesText(type) || undefined}
            onPress={() => onChoose(type)}
          />
        ))}
      </ListGroup>
    </Section>
  );
