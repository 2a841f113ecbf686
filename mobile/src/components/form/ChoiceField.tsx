import type { FieldValues } from 'react-hook-form';
import { useBoundText, type Binding } from './binding';
import { ChoicePicker } from './ChoicePicker';
import { Field, type FieldLabelProps } from './Field';
import type { Choice } from './pickers';

interface ChoiceFieldProps<Values extends FieldValues, Output>
  extends Binding<Values, Output>, FieldLabelProps {
  options: readonly Choice[];
}

/** One of a list, chosen with the system's picker. */
export const ChoiceField = <Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...labelling
}: ChoiceFieldProps<Values, Output>) => {
  const { text, error, onChange, attach } = useBoundText({ control, name });
  // A picker always shows some option, and must not show one that the form does not hold.
  const chosen = options.some(({ value }) => value === text);
  return (
    <Field ref={attach} {...labelling} error={error}>
      <ChoicePicker
        label={labelling.label}
        options={chosen ? options : [{ value: '', label: 'Choose…' }, ...options]}
        value={chosen ? text : ''}
        invalid={error !== undefined}
        onValueChange={onChange}
      />
    </Field>
  );
};
