import { DATE_ORDERS, type DateDoubt, type DateOrder } from '@outgate/domain';
import { View } from 'react-native';
import { Blank } from '../../components/Blank';
import { Button } from '../../components/Button';
import { themedStyles } from '../../theme/themedStyles';
import { useYard } from '../yard/useYard';

const ORDER_NAMES: Record<DateOrder, string> = {
  day_first: 'Day first',
  month_first: 'Month first',
};

export const dateOrderChoices = (doubt: DateDoubt) =>
  DATE_ORDERS.map((value) => ({ value, label: `${ORDER_NAMES[value]}: ${doubt[value]}` }));

interface DateOrderQuestionProps {
  doubt: DateDoubt;
  busy: boolean;
  onAnswer: (order: DateOrder) => void;
}

/** Asks which way a list's dates run. Neither answer is offered as the likelier. */
export const DateOrderQuestion = ({ doubt, busy, onAnswer }: DateOrderQuestionProps) => {
  const styles = useStyles();
  const { center } = useYard();
  return (
    <Blank
      icon="calendar-outline"
      title={`${doubt.day_first} or ${doubt.month_first}?`}
      message={`The list says ${doubt.written}, and its other dates do not settle it. Your answer is remembered for ${center.name}.`}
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
