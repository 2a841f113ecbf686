import { countOf, type ImportRow } from '@outgate/domain';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { Txt } from '../../components/Txt';
import { themedStyles } from '../../theme/themedStyles';
import { rowsOfKind } from './outcomes';
import type { AnswerControls } from './useTripImport';

interface StoredTripChoicesProps extends AnswerControls {
  rows: ImportRow[];
}

/** What to do, for the whole list, about the trips that the center already has. */
export const StoredTripChoices = ({ rows, answers, onAnswer }: StoredTripChoicesProps) => {
  const styles = useStyles();
  const changed = rowsOfKind('changed', rows).length;
  const unsure = rowsOfKind('unsure', rows, answers).filter((row) => row.outcome === 'new');
  const answerAll = (same: boolean) => {
    const same_as = { ...answers.same_as };
    for (const { line, resembles } of unsure) same_as[line] ??= (same && resembles?.code) || null;
    onAnswer({ same_as });
  };

  return (
    <>
      {unsure.length > 1 && (
        <Card>
          <View>
            <Txt variant="bodyBold">
              {countOf(unsure.length, 'row')} may be trips that are already here
            </Txt>
            <Txt variant="small" tone="second">
              Answer each one below, or all at once.
            </Txt>
          </View>
          <View style={styles.answers}>
            {[true, false].map((same) => (
              <Button
                key={String(same)}
                label={same ? 'All the same' : 'All new'}
                variant="outline"
                size="small"
                onPress={() => answerAll(same)}
              />
            ))}
          </View>
        </Card>
      )}
      {changed > 0 && (
        <SwitchRow
          label="Update changed trips"
          hint={`The list changes ${countOf(changed, 'Assigned trip')}. What was edited in the app stays.`}
          value={answers.update ?? false}
          onValueChange={(update) => onAnswer({ update })}
        />
      )}
    </>
  );
};

const useStyles = themedStyles(({ space }) => ({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
}));
