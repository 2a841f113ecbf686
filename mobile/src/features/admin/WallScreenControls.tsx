import { can } from '@outgate/domain';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useYard } from '../../data/cache/useYard';
import { useSignOut } from '../../data/queue/useSignOut';
import { WallScreenDialog } from './WallScreenDialog';

const OFFER = 'Use as a wall screen';

/** A supervisor's row in More. */
export const WallScreenRow = () => {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ListRow
        icon="tv-outline"
        title={OFFER}
        detail="Shows only Board and Docks"
        onPress={() => setAsking(true)}
      />
      {asking && <WallScreenDialog onClose={() => setAsking(false)} />}
    </>
  );
};

/** On the wall view: a supervisor starts a wall screen with it, and anyone at one can stop it. */
export const WallScreenButton = () => {
  const { user, isWall } = useYard();
  const signOut = useSignOut();
  const [asking, setAsking] = useState(false);
  const ask = () => setAsking(true);
  const close = () => setAsking(false);

  if (isWall) {
    return (
      <>
        <IconButton
          icon="log-out-outline"
          label="Stop this wall screen"
          tone="faint"
          onPress={ask}
        />
        <Dialog
          visible={asking}
          title="Stop this wall screen?"
          message="Its key is revoked. To start it again, a supervisor must sign in here."
          confirmLabel="Stop"
          danger
          onConfirm={signOut}
          onClose={close}
        />
      </>
    );
  }

  return (
    can(user.role, 'administer') && (
      <>
        <Button label={OFFER} variant="bare" size="small" onPress={ask} />
        {asking && <WallScreenDialog onClose={close} />}
      </>
    )
  );
};
