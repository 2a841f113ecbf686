import { STATUS_NAMES, type OpenStatus } from '@outgate/domain';
import { useWatch, type Control } from 'react-hook-form';
import { Card } from '../../components/Card';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { IconTile } from '../../components/IconTile';
import { STATUS_ICONS } from '../../components/StatusPill';
import type { ThresholdSettings, ThresholdValues } from './thresholdValues';

const WAITS: Record<OpenStatus, string> = {
  assigned: 'Waiting to arrive',
  arrived: 'Waiting to load',
  loading: 'At the dock',
  loaded: 'Waiting for billing',
  billed: 'Waiting to depart',
};

interface ThresholdCardProps {
  control: Control<ThresholdValues, unknown, ThresholdSettings>;
  status: OpenStatus;
  index: number;
}

/** Whether a status can be late, and after how long. */
export const ThresholdCard = ({ control, status, index }: ThresholdCardProps) => {
  const on = useWatch({ control, name: `limits.${index}.on` });
  return (
    <Card>
      <SwitchField
        control={control}
        name={`limits.${index}.on`}
        label={STATUS_NAMES[status]}
        hint={on ? WAITS[status] : 'Never late'}
        leading={<IconTile icon={STATUS_ICONS[status]} tone={status} size={36} />}
      />
      {on && (
        <TextField
          control={control}
          name={`limits.${index}.minutes`}
          label="Late after"
          aria-label={`${STATUS_NAMES[status]} is late after`}
          unit="minutes"
          inputMode="numeric"
        />
      )}
    </Card>
  );
};
