import { ROLE_NAMES } from '@outgate/domain';
import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { ListGroup } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useYard } from '../../data/cache/useYard';
import { CenterChoices } from '../../features/auth/CenterChoices';
import { SignOutRow } from '../../features/sync/SignOutRow';

/** Who is signed in and where, with the way to another center and the way out. */
export const ProfileScreen = () => {
  const { user, center, centers } = useYard();
  const others = centers.filter(({ id }) => id !== center.id);
  return (
    <Screen title="Profile">
      <Card>
        <Facts
          facts={[
            { label: 'Name', value: user.name },
            { label: 'Role', value: ROLE_NAMES[user.role] },
            { label: 'Email', value: user.external_subject, wide: true },
            { label: 'Center', value: center.name },
            { label: 'Time zone', value: center.timezone.replaceAll('_', ' ') },
          ]}
        />
      </Card>
      {others.length > 0 && (
        <Section title="Switch center">
          <CenterChoices centers={others} />
        </Section>
      )}
      <ListGroup>
        <SignOutRow />
      </ListGroup>
    </Screen>
  );
};
