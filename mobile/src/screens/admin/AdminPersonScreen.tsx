import type { User } from '@outgate/domain';
import { useState } from 'react';
import { Blank } from '../../components/Blank';
import { Screen } from '../../components/Screen';
import { usePeople } from '../../features/admin/adminReads';
import { NotYetRead } from '../../features/admin/NotYetRead';
import { PersonForm } from '../../features/admin/PersonForm';
import type { ScreenProps } from '../../navigation/routes';

/** One person, or a new one. */
export const AdminPersonScreen = ({ navigation, route }: ScreenProps<'AdminPerson'>) => {
  const userId = route.params?.userId;
  const people = usePeople();
  const toList = () => navigation.popTo('AdminPeople');

  // Someone just removed is gone from the list a moment before this screen closes.
  const [person, setPerson] = useState<User>();
  const listed = people.data?.find(({ id }) => id === userId);
  if (listed && listed !== person) setPerson(listed);

  if (person?.id === userId) return <PersonForm key={userId} person={person} onDone={toList} />;
  if (!people.data) return <NotYetRead title="Person" read={people} />;
  return (
    <Screen title="Person">
      <Blank
        icon="person-outline"
        title="This person does not work here"
        action={{ label: 'See who does', onPress: toList }}
      />
    </Screen>
  );
};
