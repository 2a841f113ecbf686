import type { FieldValues } from 'react-hook-form';
import { useBoundText, type Binding } from './binding';
import { DateInput } from './DateInput';
import type { FieldLabelProps } from './Field';

interface DateFieldProps<Values extends FieldValues, Output>
  extends Binding<Values, Output>, FieldLabelProps {}

/** A form's plain date: YYYY-MM-DD, or empty. */
export const DateField = <Values extends FieldValues, Output>({
  control,
  name,
  ...labelling
}: DateFieldProps<Values, Output>) => {
  const { text, error, onChange, attach } = useBoundText({ control, name });
  return (
    <DateInput
      ref={attach}
      {...labelling}
      value={text}
      error={error}
      onChange={(day) => onChange(day ?? '')}
    />
  );
};
