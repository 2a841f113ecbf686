import type { EventType } from '@outgate/domain';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { eventLook } from '../common/eventLook';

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
            detail={type.requires_photo ? 'Requires a photo' : undefined}
            onPress={() => onChoose(type)}
          />
        ))}
      </ListGroup>
    </Section>
  );
