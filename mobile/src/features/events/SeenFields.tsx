import { EVENT_FIELDS, PLAN_FIELDS, SEEN_KEYS, mergeSeen, tidyPlate } from '@outgate/domain';
import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Txt } from '../../components/Txt';
import { themedStyles } from '../../theme/themedStyles';
import type { EventValues } from './eventValues';

interface SeenFieldsProps {
  control: Control<EventValues>;
}

/** A link that opens the fields for another plate, trailer or driver than the plan's. */
export const SeenFields = ({ control }: SeenFieldsProps) => {
  const styles = useStyles();
  const { label } = EVENT_FIELDS.seen;
  const [open, setOpen] = useState(false);
  const isFilled = mergeSeen(useWatch({ control, name: 'seen' })) !== null;
  // A restored draft opens them too.
  if (isFilled && !open) setOpen(true);

  if (!open) {
    return (
      <Button
        label={label}
        icon="swap-horizontal-outline"
        variant="bare"
        size="small"
        onPress={() => setOpen(true)}
        style={styles.link}
      />
    );
  }
  return (
    <View role="group" aria-label={label} style={styles.panel}>
      <View>
        <Txt variant="bodyBold">{label}</Txt>
        <Txt variant="small" tone="second">
          Fill in only what is different. The plan is kept beside it.
        </Txt>
      </View>
      {SEEN_KEYS.map((key) => (
        <TextField
          key={key}
          control={control}
          name={`seen.${key}`}
          label={`${PLAN_FIELDS[key].shortLabel ?? PLAN_FIELDS[key].label} seen`}
          autoFocus={!isFilled && key === 'unit_plate'}
          autoCapitalize={key === 'driver_name' ? 'words' : 'characters'}
          tidy={key === 'unit_plate' ? tidyPlate : undefined}
        />
      ))}
    </View>
  );
};

const useStyles = themedStyles(({ colors, radius, space }) => ({
  link: { alignSelf: 'flex-start' },
  panel: {
    gap: space.md,
    padding: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.panel,
  },
}));
