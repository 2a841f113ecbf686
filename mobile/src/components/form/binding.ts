import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

/** What ties a field to its place in a form. */
export interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A form's value as text, which is empty where the form holds nothing, and its error. */
export const useBoundText = <Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
) => {
  const { field, fieldState } = useController(binding);
  const onChange: (value: string | null) => void = field.onChange;
  return {
    value: (field.value ?? null) as string | null,
    text: String(field.value ?? ''),
    error: fieldState.error?.message,
    onChange,
    onBlur: field.onBlur,
    attach: field.ref,
  };
};
