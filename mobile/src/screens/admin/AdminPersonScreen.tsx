import type { User } from '@outgate/domain';
import { useIsMutating } from '@tanstack/react-query';
import { useState } from 'react';
import { Blank } from '../../components/Blank';
import { Screen } from '../../components/Screen';
import { usePeople } from '../../features/admin/adminQueries';
import { PersonForm } from '../../features/admin/PersonForm';
import { QueryFallback } from '../../features/admin/QueryFallback';
import type { ScreenProps } from '../../routes';

/** One person, or a new one. */
export const AdminPersonScreen = ({ navigation, route }: ScreenProps<'AdminPerson'>) => {
  const userId = route.params?.userId;
  const people = usePeople();
  const toList = () => navigation.popTo('AdminPeople');

  // Someone removed on this screen leaves the list before the removal ends and closes it.
  const [person, setPerson] = useState<User>();
  const listed = people.data?.find(({ id }) => id === userId);
  const saving = useIsMutating() > 0;
  if (listed !== person && (listed ?? !saving)) setPerson(listed);

  if (person?.id === userId) return <PersonForm key={userId} person={person} onDone={toList} />;
  if (!people.data) return <QueryFallback title="Person" read={people} />;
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
