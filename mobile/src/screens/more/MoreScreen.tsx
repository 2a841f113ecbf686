import { can } from '@outgate/domain';
import { useWindowDimensions } from 'react-native';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useYard } from '../../data/cache/useYard';
import { WallScreenRow } from '../../features/admin/WallScreenControls';
import { IdentityCard } from '../../features/auth/IdentityCard';
import { SignOutRow } from '../../features/sync/SignOutRow';
import { SyncQueueRow } from '../../features/sync/SyncQueueRow';
import type { ScreenProps } from '../../routes';

/** Wider than a phone. A television's browser may be narrower than a desk's. */
const SMALLEST_WALL = 640;

/** The menu for everything that is not a tab. */
export const MoreScreen = ({ navigation }: ScreenProps<'More'>) => {
  const { user, center } = useYard();
  const fitsWall = useWindowDimensions().width >= SMALLEST_WALL;
  return (
    <Screen title="More">
      <IdentityCard user={user} />
      <ListGroup>
        <ListRow
          icon="person-outline"
          title="Profile"
          detail={center.name}
          onPress={() => navigation.navigate('Profile')}
        />
        <SyncQueueRow onPress={() => navigation.navigate('SyncQueue')} />
        {can(user.role, 'administer') && (
          <ListRow
            icon="options-outline"
            title="Admin"
            detail="Docks, event types, thresholds, people and keys"
            onPress={() => navigation.navigate('Admin')}
          />
        )}
        {can(user.role, 'administer') && fitsWall && <WallScreenRow />}
      </ListGroup>
      <ListGroup>
        <SignOutRow />
      </ListGroup>
    </Screen>
  );
};
