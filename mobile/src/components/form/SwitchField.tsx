import { useController, type FieldValues } from 'react-hook-form';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';
import type { Binding } from './binding';

interface SwitchFieldProps<Values extends FieldValues, Output>
  extends Binding<Values, Output>, Omit<SwitchRowProps, 'value' | 'onValueChange'> {}

/** A form's yes or no. */
export const SwitchField = <Values extends FieldValues, Output>({
  control,
  name,
  ...row
}: SwitchFieldProps<Values, Output>) => {
  const { field } = useController({ control, name });
  return <SwitchRow {...row} value={Boolean(field.value)} onValueChange={field.onChange} />;
};
