import { zodResolver } from '@hookform/resolvers/zod';
import { KEY_ACCESSES, type IssuedKey } from '@outgate/domain';
import { newKeySchema, type NewKey } from '@outgate/domain/schemas';
import { useForm, useWatch } from 'react-hook-form';
import { Dialog } from '../../components/Dialog';
import { ChoiceField } from '../../components/form/ChoiceField';
import { dialogFor } from '../../components/form/submitTo';
import { TextField } from '../../components/form/TextField';
import { useYard } from '../../data/cache/useYard';
import { useAdminAction } from './adminQueries';
import { ACCESS_HINTS, ACCESS_NAMES } from './keyAccess';

const ACCESS_CHOICES = KEY_ACCESSES.map((value) => ({ value, label: ACCESS_NAMES[value] }));

interface NewKeyDialogProps {
  onMade: (issued: IssuedKey) => void;
  onClose: () => void;
}

/** Makes a key for a program. */
export const NewKeyDialog = ({ onMade, onClose }: NewKeyDialogProps) => {
  const { api, center } = useYard();
  const defaultValues: NewKey = { center_id: center.id, name: '', access: 'read' };
  const form = useForm({ resolver: zodResolver(newKeySchema), defaultValues });
  const access = useWatch({ control: form.control, name: 'access' });
  const make = useAdminAction(api.addKey, () => 'Key made');
  const dialog = dialogFor(form, (key) => make.mutateAsync(key).then(onMade), onClose);

  return (
    <Dialog title="New key" confirmLabel="Make key" {...dialog}>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        hint="Its work is recorded under this name."
        required
        autoFocus
      />
      <ChoiceField
        control={form.control}
        name="access"
        label="Access"
        required
        options={ACCESS_CHOICES}
        hint={ACCESS_HINTS[access]}
      />
    </Dialog>
  );
};
