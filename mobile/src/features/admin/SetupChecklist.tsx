import { can, limitFor } from '@outgate/domain';
import { useState } from 'react';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Txt } from '../../components/Txt';
import { useYard } from '../../data/cache/useYard';
import { useYardSetup } from '../../data/cache/useYardSetup';
import { useYardNavigation } from '../../routes';
import { usePeople } from './adminQueries';
import { PlanAheadDialog } from './PlanAhead';
import { SUBJECT_ICONS } from './subjectIcons';

/** What a new center still needs before it can work. Only its supervisors see it, until it is done. */
export const SetupChecklist = () => can(useYard().user.role, 'administer') && <Tasks />;

const Tasks = () => {
  const navigation = useYardNavigation();
  const { data: setup } = useYardSetup();
  // Board mounts this anew with each change of filter.
  const { data: people } = usePeople({ refetchOnMount: false });
  const [asking, setAsking] = useState(false);
  if (!setup || !people) return null;

  const tasks = [
    {
      screen: 'AdminDocks',
      icon: SUBJECT_ICONS.dock,
      title: 'Add your docks',
      reason: 'Loading cannot start without one',
      done: setup.docks.some(({ active }) => active),
    },
    {
      screen: 'AdminPeople',
      icon: SUBJECT_ICONS.user,
      title: 'Add your people',
      reason: 'Traffic plans trips, Operations works the gate',
      done: people.length > 1,
    },
  ] as const;
  const finished = tasks.filter(({ done }) => done).length;
  if (finished === tasks.length) return null;

  // Back then leads to Admin, which shows this list too.
  const open = (screen: 'AdminDocks' | 'AdminPeople' | 'AdminThresholds') =>
    navigation.navigate('MoreTab', {
      state: { routes: [{ name: 'More' }, { name: 'Admin' }, { name: screen }] },
    });

  return (
    <Section
      title="Set up this center"
      aside={
        <Txt variant="captionStrong" tone="accent">
          {finished} of {tasks.length} done
        </Txt>
      }
    >
      <ListGroup>
        {tasks.map(({ screen, icon, title, reason, done }) => (
          <ListRow
            key={screen}
            icon={done ? 'checkmark' : icon}
            tone={done ? 'good' : 'accent'}
            title={title}
            detail={done ? 'Done' : reason}
            onPress={() => open(screen)}
          />
        ))}
        {limitFor('assigned', setup.thresholds) !== null && (
          <ListRow
            icon="calendar-outline"
            tone="neutral"
            title="Do you plan trips ahead?"
            detail="Keep them from turning late before they are due"
            onPress={() => setAsking(true)}
          />
        )}
        <ListRow
          icon={SUBJECT_ICONS.threshold}
          tone="neutral"
          title="Check when trips turn late"
          detail="Optional"
          onPress={() => open('AdminThresholds')}
        />
      </ListGroup>
      {asking && <PlanAheadDialog onClose={() => setAsking(false)} />}
    </Section>
  );
};
