import { EVENT_FIELDS } from '@outgate/domain';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Txt } from '../../components/Txt';
import { themedStyles } from '../../theme/themedStyles';
import type { EventValues } from './eventValues';

const ANSWERS = [
  { passed: true, label: 'OK', icon: 'checkmark', tone: 'good' },
  { passed: false, label: 'Failed', icon: 'close', tone: 'bad' },
] as const;

type Checks = EventValues['checks'];

const answerTo = (checks: Checks, item: string) =>
  checks.find((check) => check.item === item)?.passed;

interface ChecklistFieldProps {
  control: Control<EventValues>;
  checklist: readonly string[];
}

/** A type's points, each OK or Failed. Tapping an answer again takes it back. */
export const ChecklistField = ({ control, checklist }: ChecklistFieldProps) => {
  const {
    field: { ref, value: checks, onChange },
    fieldState: { error },
  } = useController({ control, name: 'checks' });
  const unmarked = checklist.filter((item) => answerTo(checks, item) === undefined);

  // The button and the error come first, so that a long list pushes neither out of sight.
  return (
    <Field
      ref={ref}
      label={EVENT_FIELDS.checks.label}
      error={error?.message}
      after={<Points checklist={checklist} checks={checks} onChange={onChange} />}
    >
      <Button
        label={unmarked.length === checklist.length ? 'Mark all OK' : 'Mark the rest OK'}
        icon="checkmark-circle-outline"
        variant="outline"
        size="medium"
        disabled={unmarked.length === 0}
        onPress={() => onChange([...checks, ...unmarked.map((item) => ({ item, passed: true }))])}
      />
    </Field>
  );
};

interface PointsProps {
  checklist: readonly string[];
  checks: Checks;
  onChange: (checks: Checks) => void;
}

const Points = ({ checklist, checks, onChange }: PointsProps) => {
  const styles = useStyles();
  const mark = (item: string, passed: boolean) => {
    const others = checks.filter((check) => check.item !== item);
    onChange(answerTo(checks, item) === passed ? others : [...others, { item, passed }]);
  };

  const points = checklist.map((item) => (
    <View key={item} role="radiogroup" aria-label={item} style={styles.point}>
      <Txt style={styles.item}>{item}</Txt>
      <View style={styles.answers}>
        {ANSWERS.map(({ passed, label, icon, tone }) => {
          const chosen = answerTo(checks, item) === passed;
          return (
            <Tappable
              key={label}
              role="radio"
              aria-label={`${item}: ${label}`}
              aria-checked={chosen}
              onPress={() => mark(item, passed)}
              style={[styles.answer, chosen && styles[tone]]}
            >
              {chosen && <Icon name={icon} tone={tone} size={16} />}
              <Txt variant="smallBold" tone={chosen ? tone : 'second'}>
                {label}
              </Txt>
            </Tappable>
          );
        })}
      </View>
    </View>
  ));

  return (
    <View role="group" aria-label={EVENT_FIELDS.checks.label}>
      {points}
    </View>
  );
};

const useStyles = themedStyles(({ colors, radius, size, space, tones }) => ({
  point: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    rowGap: space.xs,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  item: { flexGrow: 1, flexShrink: 1 },
  answers: { flexDirection: 'row', gap: 6 },
  answer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 76,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.card,
  },
  good: { borderColor: tones.good.ink, backgroundColor: tones.good.wash },
  bad: { borderColor: tones.bad.ink, backgroundColor: tones.bad.wash },
}));
