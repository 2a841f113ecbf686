import { zodResolver } from '@hookform/resolvers/zod';
import { dockStates, plateOf, type Dock } from '@outgate/domain';
import { dockEditSchema, type DockEdit } from '@outgate/domain/schemas';
import { useForm, useWatch } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import { Dialog } from '../../components/Dialog';
import { dialogFor } from '../../components/form/submitTo';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useInside } from '../../data/cache/useInside';
import { useYard } from '../../data/cache/useYard';
import { useAdminAction } from './adminQueries';
import { changesTo } from './changesTo';

interface DockDialogProps {
  dock: Dock;
  onClose: () => void;
}

/** Renames, deactivates or restores a dock. */
export const DockDialog = ({ dock, onClose }: DockDialogProps) => {
  const { api } = useYard();
  const form = useForm({
    resolver: zodResolver(dockEditSchema),
    defaultValues: { label: dock.label, active: dock.active },
  });
  const save = useAdminAction(
    (edit: DockEdit) => api.editDock(dock.id, changesTo(dock, edit)),
    () => 'Dock saved',
  );
  const dialog = dialogFor(form, save.mutateAsync, onClose);
  const active = useWatch({ control: form.control, name: 'active' });
  const plates = dockStates([dock], useInside().trips)
    .flatMap(({ trips }) => trips.map(plateOf))
    .join(', ');

  return (
    <Dialog title="Edit dock" confirmLabel="Save" {...dialog}>
      <TextField
        control={form.control}
        name="label"
        label="Label"
        required
        onSubmitEditing={dialog.onConfirm}
      />
      <SwitchField
        control={form.control}
        name="active"
        label="Active"
        hint="A deactivated dock is no longer offered. Its history stays."
      />
      {!active && plates !== '' && (
        <Banner
          icon="warning"
          title={`In use by ${plates}`}
          message="This dock stays on Docks until it is free, but loading can no longer start there."
        />
      )}
    </Dialog>
  );
};
