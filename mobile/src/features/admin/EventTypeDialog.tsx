import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, hasFixedPhotoRule, isOtherEvent, type EventType } from '@outgate/domain';
import { eventTypeEditSchema } from '@outgate/domain/schemas';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import * as z from 'zod';
import { Dialog } from '../../components/Dialog';
import { dialogFor } from '../../components/form/submitTo';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useYard } from '../../data/cache/useYard';
import { useAdminAction } from './adminQueries';
import { changesTo } from './changesTo';

const rules = eventTypeEditSchema.required();
const schema = rules.extend({
  checklist: z.string().transform((lines, context) => {
    const points = lines.split('\n').filter((line) => line.trim());
    const { data = [], error } = rules.shape.checklist.safeParse(points);
    // The form has one field for them all, so a problem with any point is that field's.
    error?.issues.forEach(({ message }) => context.addIssue(message));
    return data;
  }),
});
const NEW_TYPE = {
  label: '',
  requires_photo: false,
  raises_flag: false,
  checklist: '',
  active: true,
};

interface EventTypeDialogProps {
  /** With none, adds a type. */
  type?: EventType;
  onClose: () => void;
}

/** Adds or edits an event type, offering only what may change for it. */
export const EventTypeDialog = ({ type, onClose }: EventTypeDialogProps) => {
  const { api, center } = useYard();
  const defaultValues = type ? { ...type, checklist: type.checklist.join('\n') } : NEW_TYPE;
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const save = useAdminAction(
    ({ active, ...fields }: z.output<typeof schema>) =>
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
      {(!type || isOtherEvent(type.key)) && (
        <>
          <SwitchField
            control={form.control}
            name="raises_flag"
            label="Raises a flag"
            hint="“Flag this trip” starts on, and can be turned off."
          />
          <TextField
            control={form.control}
            name="checklist"
            label="Checklist"
            multiline
            // A phone's field grows with its text.
            numberOfLines={Platform.select({ web: 8 })}
            hint={`One point a line, up to ${LIMITS.checklistPoints}. A failed point raises a flag.`}
          />
        </>
      )}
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
