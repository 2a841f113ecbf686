import type { User } from '@outgate/domain';
import { Avatar } from '../../components/Avatar';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useYard } from '../../data/cache/useYard';

interface PeopleRowsProps {
  title: string;
  people: User[];
  onChoose: (person: User) => void;
}

/** One group of people. */
export const PeopleRows = ({ title, people, onChoose }: PeopleRowsProps) => {
  const { user } = useYard();
  if (people.length === 0) return null;
  return (
    <Section title={`${title} · ${people.length}`}>
      <ListGroup>
        {people.map((person) => (
          <ListRow
            key={person.id}
            leading={<Avatar name={person.name} size={36} />}
            title={person.id === user.id ? `${person.name} (you)` : person.name}
            detail={person.external_subject}
            onPress={() => onChoose(person)}
          />
        ))}
      </ListGroup>
    </Section>
  );
};
