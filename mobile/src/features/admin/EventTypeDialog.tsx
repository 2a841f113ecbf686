import { zodResolver } from '@hookform/resolvers/zod';
import { hasFixedPhotoRule, type EventType } from '@outgate/domain';
import { eventTypeEditSchema } from '@outgate/domain/schemas';
import { useForm } from 'react-hook-form';
import { Dialog } from '../../components/Dialog';
import { dialogFor } from '../../components/form/submitTo';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useYard } from '../../data/cache/useYard';
import { useAdminAction } from './adminQueries';
import { changesTo } from './changesTo';

const schema = eventTypeEditSchema.required();
const NEW_TYPE = { label: '', requires_photo: false, active: true };

interface EventTypeDialogProps {
  /** With none, adds a type. */
  type?: EventType;
  onClose: () => void;
}

/** Adds or edits an event type, offering only what may change for it. */
export const EventTypeDialog = ({ type, onClose }: EventTypeDialogProps) => {
  const { api, center } = useYard();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: type ?? NEW_TYPE });
  const save = useAdminAction(
    ({ active, ...fields }: typeof NEW_TYPE) =>
      type
        ? api.editEventType(type.id, changesTo(type, { ...fields, active }))
        : api.addEventType({ center_id: center.id, ...fields }),
    () => (type ? 'Event type saved' : 'Event type added'),
  );
  const dialog = dialogFor(form, save.mutateAsync, onClose);
  const photoFixed = type !== undefined && hasFixedPhotoRule(type.key);

  return (
    <Dialog
      title={type ? 'Edit event type' : 'Add event type'}
      confirmLabel={type ? 'Save' : 'Add'}
      {...dialog}
    >
      <TextField
        control={form.control}
        name="label"
        label="Label"
        required
        autoFocus={!type}
        onSubmitEditing={dialog.onConfirm}
      />
      <SwitchField
        control={form.control}
        name="requires_photo"
        label="Requires photo"
        disabled={photoFixed}
        hint={photoFixed ? 'This is fixed for this type.' : 'It cannot be recorded without one.'}
      />
      {type && !type.is_system && (
        <SwitchField
          control={form.control}
          name="active"
          label="Active"
          hint="A deactivated type is no longer offered. Its history stays."
        />
      )}
    </Dialog>
  );
};
