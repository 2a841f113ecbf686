import { useController, useWatch, type Control } from 'react-hook-form';
import { SwitchRow } from '../../components/SwitchRow';
import { checksOf, type EventValues, type FormType } from './eventValues';

const HINTS = new Map([
  ['seal_replaced', 'After loading end, a replaced seal always raises a flag.'],
  ['gate:exit', 'Leaving once loading has started raises a flag, unless the trip is closed.'],
  ['gate:entry', 'Another plate, trailer or driver always raises a flag.'],
]);

interface FlagFieldProps {
  control: Control<EventValues>;
  label: string;
  type: FormType;
}

/** Whether the event raises a flag: as its type says until it is touched, and always on a failure. */
export const FlagField = ({ control, label, type }: FlagFieldProps) => {
  const { field } = useController({ control, name: 'raises_flag' });
  const checks = checksOf(useWatch({ control, name: 'checks' }), type);
  const failed = checks.some(({ passed }) => !passed);
  const ownHint = type.isVisitor ? undefined : HINTS.get(type.key);
  return (
    <SwitchRow
      label={label}
      hint={
        failed
          ? 'A failed point always raises a flag.'
          : (ownHint ?? 'It stays in sight until Traffic or a supervisor clears it.')
      }
      value={failed || (field.value ?? type.raises_flag)}
      disabled={failed}
      onValueChange={field.onChange}
    />
  );
};
