import { useState } from 'react';
import { useApi } from '../../api/ApiContext';
import { Blank } from '../../components/Blank';
import { ListGroup } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Txt } from '../../components/Txt';
import { CenterChoices } from '../../features/auth/CenterChoices';
import { IdentityCard } from '../../features/auth/IdentityCard';
import { SignOutRow } from '../../features/sync/SignOutRow';
import { SyncQueueRow } from '../../features/sync/SyncQueueRow';
import { useYardNavigation } from '../../routes';
import { refreshIdentity, useSession } from '../../store/signedIn';

/** Follows sign-in for a person with several centers, or none. */
export const CenterPickerScreen = () => {
  const { token, user, centers } = useSession();
  const api = useApi();
  const navigation = useYardNavigation();
  const [advice, setAdvice] = useState('Ask a supervisor to add you to a center.');

  const checkAgain = () =>
    api
      .actAs(token)
      .me()
      .then((identity) => refreshIdentity(token, identity))
      .then(
        () => setAdvice('Nobody has added you yet. Ask a supervisor.'),
        (error: Error) => setAdvice(error.message),
      );

  return (
    <Screen title="Choose a center">
      <IdentityCard user={user} />
      {centers.length > 0 ? (
        <>
          <Txt tone="second">Where are you working? You can switch later, in Profile.</Txt>
          <CenterChoices centers={centers} />
        </>
      ) : (
        <Blank
          icon="business-outline"
          title="You have no center"
          message={advice}
          action={{ label: 'Check again', icon: 'refresh', onPress: checkAgain }}
        />
      )}
      <ListGroup>
        {centers.length === 0 && <SyncQueueRow onPress={() => navigation.navigate('SyncQueue')} />}
        <SignOutRow />
      </ListGroup>
    </Screen>
  );
};
