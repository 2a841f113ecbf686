import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { submitTo } from './submitTo';

/** The props of a Dialog that holds a form: it saves, then closes or says why it could not. */
export const dialogFor = <Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
  onClose: () => void,
) => ({
  busy: form.formState.isSubmitting,
  error: form.formState.errors.root?.message,
  onConfirm: submitTo(form, (values) => save(values).then(onClose)),
  onClose,
});
