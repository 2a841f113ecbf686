import { Refusal } from '@outgate/domain';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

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
    if (!form.formState.isSubmitting)
      void form.handleSubmit((values) => save(values).catch(explain))();
  };
};
