import type { NewUser } from '@outgate/domain/schemas';
import { useController, type Control } from 'react-hook-form';
import { Card } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { SwitchRow } from '../../components/SwitchRow';
import { useYard } from '../../data/cache/useYard';

interface CentersFieldProps {
  control: Control<NewUser>;
}

/** Which of the supervisor's centers a person works in. Any others they work in are left alone. */
export const CentersField = ({ control }: CentersFieldProps) => {
  const { centers } = useYard();
  const { field, fieldState } = useController({ control, name: 'center_ids' });
  const place = (id: string, worksThere: boolean) =>
    field.onChange(
      worksThere ? [...field.value, id].sort() : field.value.filter((other) => other !== id),
    );

  if (centers.length === 1) return null;
  return (
    <Field label="Centers" required error={fieldState.error?.message}>
      <Card>
        {centers.map(({ id, name, code }) => (
          <SwitchRow
            key={id}
            label={name}
            hint={code}
            value={field.value.includes(id)}
            onValueChange={(on) => place(id, on)}
          />
        ))}
      </Card>
    </Field>
  );
};
