import { ROLE_NAMES, ROLES, type User } from '@outgate/domain';
import { useState } from 'react';
import { Blank } from '../../components/Blank';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { useYard } from '../../data/cache/useYard';
import { usePeople } from '../../features/admin/adminQueries';
import { PeopleRows } from '../../features/admin/PeopleRows';
import { QueryFallback } from '../../features/admin/QueryFallback';
import type { ScreenProps } from '../../routes';
import { looselyIncludes } from '../../utils/looselyIncludes';

/** The center's people by role, with those who are deactivated last. */
export const AdminPeopleScreen = ({ navigation }: ScreenProps<'AdminPeople'>) => {
  const { center } = useYard();
  const people = usePeople();
  const [search, setSearch] = useState('');
  if (!people.data) return <QueryFallback title="People" read={people} />;

  const found = people.data.filter(({ name, external_subject }) =>
    looselyIncludes(`${name} ${external_subject}`, search),
  );
  const edit = ({ id }: User) => navigation.navigate('AdminPerson', { userId: id });

  return (
    <Screen
      title="People"
      subtitle={center.name}
      footer={
        <Button label="Add person" icon="add" onPress={() => navigation.navigate('AdminPerson')} />
      }
    >
      <SearchBox
        label="Search by name or email"
        placeholder="Name or email"
        value={search}
        onChangeText={setSearch}
      />
      {found.length === 0 && (
        <Blank
          icon="search-outline"
          title="Nobody matches"
          message="Check the spelling, or add them."
        />
      )}
      {ROLES.map((role) => (
        <PeopleRows
          key={role}
          title={ROLE_NAMES[role]}
          people={found.filter((person) => person.active && person.role === role)}
          onChoose={edit}
        />
      ))}
      <PeopleRows
        title="Deactivated"
        people={found.filter(({ active }) => !active)}
        onChoose={edit}
      />
    </Screen>
  );
};
