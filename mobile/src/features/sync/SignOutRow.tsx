import { ListRow } from '../../components/ListRow';
import { endSession } from '../../store/signedIn';

export const SignOutRow = () => (
  <ListRow danger icon="log-out-outline" title="Sign out" onPress={() => endSession('signOut')} />
);
