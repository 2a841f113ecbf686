import { zodResolver } from '@hookform/resolvers/zod';
import { OPEN_STATUSES, type Threshold } from '@outgate/domain';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form/TextField';
import { useSaveAndLeave } from '../../components/form/useSaveAndLeave';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Txt } from '../../components/Txt';
import { useYard } from '../../data/cache/useYard';
import { useDraftState } from '../../hooks/useDraft';
import { useAdminAction } from './adminQueries';
import { ThresholdCard } from './ThresholdCard';
import { thresholdsFormSchema, thresholdValues, type ThresholdSettings } from './thresholdValues';
import { useFollowStored } from './useFollowStored';

interface ThresholdsFormProps {
  thresholds: Threshold[];
  onDone: () => void;
}

/** Every limit of the center on one form. Only those that were changed are sent. */
export const ThresholdsForm = ({ thresholds, onDone }: ThresholdsFormProps) => {
  const { api, center } = useYard();
  const latest = thresholdValues(center, thresholds);
  const [defaultValues, setDefaultValues] = useDraftState('opened', latest);
  const form = useForm({ resolver: zodResolver(thresholdsFormSchema), defaultValues });
  // Kept current call by call, since a save can fail half way.
  const stored = useRef(thresholdsFormSchema.parse(defaultValues));

  const saving = useAdminAction(
    async ({ limits, free_minutes }: ThresholdSettings) => {
      for (const [index, limit] of limits.entries()) {
        if (limit.max_minutes === stored.current.limits[index]?.max_minutes) continue;
        await api.setThreshold({ center_id: center.id, ...limit });
        stored.current.limits[index] = limit;
      }
      if (free_minutes !== stored.current.free_minutes) {
        await api.editCenter(center.id, { free_minutes });
      }
      return limits;
    },
    () => 'Thresholds saved',
  );
  const { footer } = useSaveAndLeave('Save', { form, saving }, onDone);
  useFollowStored(form, latest, () => {
    setDefaultValues(latest);
    stored.current = thresholdsFormSchema.parse(latest);
  });

  return (
    <Screen title="Thresholds" subtitle={center.name} footer={footer}>
      <Section title="Late trips">
        <Txt variant="small" tone="second">
          A trip turns amber once it has spent longer than this in a status. Stages that have
          already ended keep the limit they were judged by.
        </Txt>
        {OPEN_STATUSES.map((status, index) => (
          <ThresholdCard key={status} control={form.control} status={status} index={index} />
        ))}
      </Section>
      <Section title="Detention">
        <Card>
          <TextField
            control={form.control}
            name="free_minutes"
            label="Free time"
            unit="minutes"
            inputMode="numeric"
            hint="Detention starts this long after arrival or planned loading, whichever is later."
          />
        </Card>
      </Section>
    </Screen>
  );
};
