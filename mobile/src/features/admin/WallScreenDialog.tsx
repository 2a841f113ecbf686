import { zodResolver } from '@hookform/resolvers/zod';
import { countOf, keyIdentity } from '@outgate/domain';
import { newKeySchema, type NewKey } from '@outgate/domain/schemas';
import { useForm } from 'react-hook-form';
import { Dialog } from '../../components/Dialog';
import { dialogFor } from '../../components/form/submitTo';
import { TextField } from '../../components/form/TextField';
import { useOnlineAction } from '../../data/cache/useOnlineAction';
import { useYard } from '../../data/cache/useYard';
import { useAllQueued } from '../../data/queue/useQueue';
import { useOpenSyncQueue } from '../../routes';
import { beginSession } from '../../store/signedIn';

interface WallScreenDialogProps {
  onClose: () => void;
}

/** Puts a `board` key in the place of a supervisor's session, which the queue then closes. */
export const WallScreenDialog = ({ onClose }: WallScreenDialogProps) => {
  const { api, center } = useYard();
  const openSyncQueue = useOpenSyncQueue();
  const queued = useAllQueued().length;
  const defaultValues: NewKey = { center_id: center.id, name: 'Wall screen', access: 'board' };
  const form = useForm({ resolver: zodResolver(newKeySchema), defaultValues });
  const start = useOnlineAction('Setting up a wall screen', async (fields: NewKey) => {
    const { key, token } = await api.addKey(fields);
    await beginSession({ token, centerId: center.id, ...keyIdentity(key, center) });
  });
  const dialog = dialogFor(form, start.mutateAsync, onClose);

  // The queue would keep its owners' sessions on a screen that nobody attends.
  if (queued > 0) {
    const review = () => {
      onClose();
      openSyncQueue();
    };
    return (
      <Dialog
        title={`${countOf(queued, 'event')} not sent yet`}
        message="A wall screen cannot send events. Empty this device’s Sync queue first."
        confirmLabel="Open Sync queue"
        onConfirm={review}
        onClose={onClose}
      />
    );
  }

  return (
    <Dialog
      title="Use as a wall screen?"
      message={`You will be signed out here. This screen then shows Board and Docks of ${center.name} for a year, with no money, seals, notes or phone numbers.`}
      confirmLabel="Start"
      {...dialog}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        hint="You can revoke it in Admin › Keys."
        required
        selectTextOnFocus
        onSubmitEditing={dialog.onConfirm}
      />
    </Dialog>
  );
};
