import { zodResolver } from '@hookform/resolvers/zod';
import type { reasonSchema } from '@outgate/domain/schemas';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import { Dialog } from '../../components/Dialog';
import { dialogFor } from '../../components/form/submitTo';
import { TextField } from '../../components/form/TextField';
import type { TripCache } from '../../data/cache/tripCache';
import { useOnlineAction } from '../../data/cache/useOnlineAction';
import { useYard } from '../../data/cache/useYard';

export interface ReasonDialogProps {
  title: string;
  message: string;
  /** Stands out above the field. */
  warning?: { title: string; message: string };
  confirmLabel: string;
  cancelLabel: string;
  /** Names the action where it is refused for lack of signal. */
  what: string;
  schema: typeof reasonSchema;
  send: (reason: string) => Promise<Parameters<TripCache['absorb']>[0]>;
  onClose: () => void;
  /** Further questions. They go above the field, where the keyboard cannot hide them. */
  children?: ReactNode;
}

/** Asks why, before a change that cannot be undone. A failure keeps what was typed. */
export const ReasonDialog = ({
  warning,
  what,
  schema,
  send,
  onClose,
  children,
  ...words
}: ReasonDialogProps) => {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { reason: '' } });
  const action = useOnlineAction(what, send, useYard().tripCache.absorb);
  const dialog = dialogFor(form, ({ reason }) => action.mutateAsync(reason), onClose);

  return (
    <Dialog {...words} {...dialog} danger>
      {warning && <Banner tone="bad" {...warning} />}
      {children}
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        required
        autoFocus
        autoCorrect
        onSubmitEditing={dialog.onConfirm}
      />
    </Dialog>
  );
};
