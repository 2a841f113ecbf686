import { Refusal } from '@outgate/domain';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

/** A second tap, or Enter, can come before the button has been redrawn as busy. */
const saving = new WeakSet<object>();

/**
 * A form's Save: validates, then calls `save`. If that fails, the reason goes beside the fields
 * that it names, or else into `errors.root`. What was typed stays.
 */
export const submitTo = <Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
) => {
  const explain = (error: Error) => {
    const named = Object.entries((error instanceof Refusal && error.fields) || {});
    const here = named.filter(([name]) => name in form.getValues());
    for (const [name, message] of here) {
      form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
    }
    if (here.length === 0) form.setError('root', { message: error.message });
  };
  return () => {
    if (saving.has(form.control)) return;
    saving.add(form.control);
    const submit = form.handleSubmit((values) => save(values).catch(explain));
    void submit().finally(() => saving.delete(form.control));
  };
};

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
