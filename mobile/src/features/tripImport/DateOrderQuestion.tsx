import { DATE_ORDERS, type DateDoubt, type DateOrder } from '@outgate/domain';
import { View } from 'react-native';
import { Blank } from '../../components/Blank';
import { Button } from '../../components/Button';
import { useYard } from '../../data/cache/useYard';
import { themedStyles } from '../../theme/themedStyles';

const ORDER_NAMES: Record<DateOrder, string> = {
  day_first: 'Day first',
  month_first: 'Month first',
};

export const dateOrderChoices = (doubt: DateDoubt | null) =>
  DATE_ORDERS.map((value) => ({
    value,
    label: doubt ? `${ORDER_NAMES[value]}: ${doubt[value]}` : ORDER_NAMES[value],
  }));

interface DateOrderQuestionProps {
  doubt: DateDoubt;
  /** The remembered answer, which this list contradicts. */
  usual: DateOrder | undefined;
  busy: boolean;
  onAnswer: (order: DateOrder) => void;
}

/** Asks whether a list's dates put the day or the month first. Neither answer is preselected. */
export const DateOrderQuestion = ({ doubt, usual, busy, onAnswer }: DateOrderQuestionProps) => {
  const styles = useStyles();
  const { center } = useYard();
  const why = usual
    ? `and most of its dates cannot be read ${ORDER_NAMES[usual].toLowerCase()}, as earlier lists were`
    : 'and its other dates do not settle it';
  return (
    <Blank
      icon="calendar-outline"
      title={usual ? 'Day or month first?' : `${doubt.day_first} or ${doubt.month_first}?`}
      message={`The list says ${doubt.written}, ${why}. Your answer is remembered for ${center.name}.`}
    >
      <View style={styles.answers}>
        {dateOrderChoices(doubt).map(({ value, label }) => (
          <Button
            key={value}
            label={label}
            variant="outline"
            size="medium"
            disabled={busy}
            onPress={() => onAnswer(value)}
          />
        ))}
      </View>
    </Blank>
  );
};

const useStyles = themedStyles(({ space }) => ({
  answers: { gap: space.sm, width: '100%', maxWidth: 340 },
}));
