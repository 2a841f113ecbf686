import { keyWorks } from '@outgate/domain';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useNow } from '../../data/cache/useNow';
import { useYard } from '../../data/cache/useYard';
import { useYardSetup } from '../../data/cache/useYardSetup';
import { useKeys, usePeople } from '../../features/admin/adminQueries';
import { ExpiringKeysBanner } from '../../features/admin/ExpiringKeysBanner';
import { SetupChecklist } from '../../features/admin/SetupChecklist';
import { SUBJECT_ICONS } from '../../features/admin/subjectIcons';
import type { ScreenProps } from '../../routes';

const activeIn = (records: { active: boolean }[] = []) =>
  records.filter(({ active }) => active).length;

/** The way into everything that a supervisor manages for the center. */
export const AdminScreen = ({ navigation }: ScreenProps<'Admin'>) => {
  const { center } = useYard();
  const { data: setup } = useYardSetup();
  const { data: people } = usePeople();
  const { data: keys } = useKeys();
  const workingKeys = useNow((time) => keys?.filter((key) => keyWorks(key, time)).length);
  const openKeys = () => navigation.navigate('AdminKeys');
  return (
    <Screen title="Admin" subtitle={center.name}>
      <ExpiringKeysBanner onOpenKeys={openKeys} />
      <SetupChecklist />
      <Section title="The yard">
        <ListGroup>
          <ListRow
            icon={SUBJECT_ICONS.dock}
            title="Docks"
            detail="Where units load"
            badge={activeIn(setup?.docks)}
            badgeTone="neutral"
            onPress={() => navigation.navigate('AdminDocks')}
          />
          <ListRow
            icon={SUBJECT_ICONS.event_type}
            title="Event types"
            detail="What can be recorded"
            badge={activeIn(setup?.event_types)}
            badgeTone="neutral"
            onPress={() => navigation.navigate('AdminEventTypes')}
          />
          <ListRow
            icon={SUBJECT_ICONS.threshold}
            title="Thresholds"
            detail="Late trips and free time"
            onPress={() => navigation.navigate('AdminThresholds')}
          />
        </ListGroup>
      </Section>
      <Section title="The team">
        <ListGroup>
          <ListRow
            icon={SUBJECT_ICONS.user}
            title="People"
            detail="Roles and access"
            badge={activeIn(people)}
            badgeTone="neutral"
            onPress={() => navigation.navigate('AdminPeople')}
          />
          <ListRow
            icon={SUBJECT_ICONS.key}
            title="Keys"
            detail="Programs and wall screens"
            badge={workingKeys}
            badgeTone="neutral"
            onPress={openKeys}
          />
          <ListRow
            icon="reader-outline"
            title="Change log"
            detail="Who changed what, and when"
            onPress={() => navigation.navigate('AdminLog')}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
};
