import type { FieldValues } from 'react-hook-form';
import { IconButton } from '../IconButton';
import { useBoundText, type Binding } from './binding';
import { Field, type FieldLabelProps } from './Field';
import { MomentPicker } from './MomentPicker';

interface DateTimeFieldProps<Values extends FieldValues, Output>
  extends Binding<Values, Output>, FieldLabelProps {
  /** The zone in which the time is shown and picked. */
  timezone: string;
}

/**
 * A form's ISO instant, to the minute. Unless it is required, null means "Now". Any time can be
 * picked, so that the form's rules can say what is wrong with it.
 */
export const DateTimeField = <Values extends FieldValues, Output>({
  control,
  name,
  timezone,
  ...labelling
}: DateTimeFieldProps<Values, Output>) => {
  const { value, error, onChange, attach } = useBoundText({ control, name });
  const emptyIsNow = !labelling.required;
  return (
    <Field ref={attach} {...labelling} error={error}>
      <MomentPicker
        label={labelling.label}
        mode="datetime"
        timezone={timezone}
        value={emptyIsNow ? value : value || null}
        placeholder={emptyIsNow ? 'Now' : 'Choose…'}
        emptyIsNow={emptyIsNow}
        invalid={error !== undefined}
        onValueChange={onChange}
        trailing={
          emptyIsNow && value !== null ? (
            <IconButton
              icon="close-circle"
              tone="faint"
              label="Reset to now"
              onPress={() => onChange(null)}
            />
          ) : null
        }
      />
    </Field>
  );
};
