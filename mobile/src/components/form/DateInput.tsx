import { lightFormat } from 'date-fns/lightFormat';
import { now } from '../../services/clock';
import { IconButton } from '../IconButton';
import { Field, type FieldProps } from './Field';
import { MomentPicker } from './MomentPicker';

interface DateInputProps extends Omit<FieldProps, 'children'> {
  /** YYYY-MM-DD. */
  value: string | null;
  /** Gets null when the date is cleared, which a browser's input always allows. */
  onChange: (day: string | null) => void;
  clearable?: boolean;
}

const noonOf = (day: string) => `${day}T12:00:00.000Z`;

/** A plain date outside any form. It is picked in UTC, so no zone can move it to another day. */
export const DateInput = ({ value, onChange, clearable = false, ...field }: DateInputProps) => (
  <Field {...field}>
    <MomentPicker
      label={field.label}
      mode="date"
      timezone="UTC"
      value={value ? noonOf(value) : null}
      startAt={noonOf(lightFormat(now(), 'yyyy-MM-dd'))}
      placeholder="Choose…"
      invalid={field.error !== undefined}
      onValueChange={(instant) => onChange(instant && instant.slice(0, 10))}
      trailing={
        clearable && value ? (
          <IconButton
            icon="close-circle"
            tone="faint"
            label={`Clear ${field.label}`}
            onPress={() => onChange(null)}
          />
        ) : null
      }
    />
  </Field>
);
