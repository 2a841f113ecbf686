import type { UseMutationResult } from '@tanstack/react-query';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useConnectivity } from '../../store/connectivity';
import { Button } from '../Button';
import { Txt } from '../Txt';
import { FormProblem } from './FormProblem';
import { submitTo } from './submitTo';
import { useFormGuard } from './useFormGuard';

interface Saveable<Values extends FieldValues, Entry, Saved> {
  form: UseFormReturn<Values, unknown, Entry>;
  /** Resolves to null when the form has to stay open. */
  saving: UseMutationResult<Saved, Error, Entry>;
}

/** A form's Save footer, and the dialog that asks before it is left unsaved. */
export const useSaveAndLeave = <Values extends FieldValues, Entry, Saved>(
  label: string,
  { form, saving }: Saveable<Values, Entry, Saved>,
  leave: (saved: NonNullable<Saved>) => void,
) => {
  const { errors, isSubmitting } = form.formState;
  const reachable = useConnectivity((signal) => signal.reachable);
  const guard = useFormGuard(form);

  const save = submitTo(form, (entry) =>
    saving.mutateAsync(entry, {
      // Given here, it is skipped if the person has already gone to another screen.
      onSuccess: (saved) => {
        if (!saved) return;
        guard.release();
        leave(saved);
      },
    }),
  );

  // The field at fault may have scrolled out of sight.
  const inFields = Object.keys(errors).length > 0 ? 'Check the fields marked in red.' : null;
  const problem = errors.root?.message ?? inFields;
  const footer = (
    <>
      <FormProblem message={problem} />
      {!reachable && !problem && (
        <Txt variant="small" tone="second" center>
          Saving this needs a signal.
        </Txt>
      )}
      <Button label={label} busy={isSubmitting} onPress={save} />
      {guard.dialog}
    </>
  );
  return { save, footer };
};
