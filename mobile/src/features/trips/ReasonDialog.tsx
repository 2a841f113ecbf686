import { zodResolver } from '@hookform/resolvers/zod';
import type { voidSchema } from '@outgate/domain/schemas';
import type { UseMutationResult } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/form/TextField';

interface ReasonDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  schema: typeof voidSchema;
  action: Pick<UseMutationResult<unknown, Error, string>, 'mutate' | 'isPending' | 'error'>;
  onClose: () => void;
}

/** Asks why, before something that cannot be undone. A failure keeps what was typed. */
export const ReasonDialog = ({ schema, action, ...dialog }: ReasonDialogProps) => {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { reason: '' },
  });
  const confirm = handleSubmit(({ reason }) => !action.isPending && action.mutate(reason));

  return (
    <Dialog
      {...dialog}
      danger
      busy={action.isPending}
      error={action.error?.message}
      onConfirm={confirm}
    >
      <TextField
        control={control}
        name="reason"
        label="Reason"
        required
        autoFocus
        autoCorrect
        onSubmitEditing={() => void confirm()}
      />
    </Dialog>
  );
};
