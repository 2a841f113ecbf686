import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@outgate/domain';
import { dockRunSchema, rule } from '@outgate/domain/schemas';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { Dialog } from '../../components/Dialog';
import { dialogFor } from '../../components/form/submitTo';
import { TextField } from '../../components/form/TextField';
import { useYard } from '../../data/cache/useYard';
import { useAdminAction } from './adminQueries';
import { abridged, dockLabelsIn } from './dockRun';

const runProblem = (text: string) =>
  dockRunSchema.shape.labels.safeParse(dockLabelsIn(text)).error?.issues[0]?.message;

const schema = z.object({ label: z.string().superRefine(rule(runProblem)) });

interface AddDocksDialogProps {
  onClose: () => void;
}

/** Adds one dock or a whole run, and shows how it reads the run as it is typed. */
export const AddDocksDialog = ({ onClose }: AddDocksDialogProps) => {
  const { api, center } = useYard();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { label: '' } });
  const labels = dockLabelsIn(useWatch({ control: form.control, name: 'label' }));
  const add = useAdminAction(
    (text: string) => api.addDocks({ center_id: center.id, labels: dockLabelsIn(text) }),
    (docks) => (docks.length === 1 ? 'Dock added' : `${docks.length} docks added`),
  );
  const dialog = dialogFor(form, ({ label }) => add.mutateAsync(label), onClose);
  const run = labels.length > 1 && labels.length <= LIMITS.docksPerRun;

  return (
    <Dialog
      title="Add docks"
      message="Type one label, several with commas, or a run such as D1 to D24."
      confirmLabel="Add"
      {...dialog}
    >
      <TextField
        control={form.control}
        name="label"
        label="Label"
        required
        autoFocus
        placeholder="D1 to D24"
        hint={run ? `${labels.length} docks: ${abridged(labels)}` : undefined}
        onSubmitEditing={dialog.onConfirm}
      />
    </Dialog>
  );
};
