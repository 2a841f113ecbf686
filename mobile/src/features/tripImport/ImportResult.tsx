import { countOf, localDay, type ImportReading, type ImportRow } from '@outgate/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Blank } from '../../components/Blank';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { Txt } from '../../components/Txt';
import { useYard } from '../../data/cache/useYard';
import { themedStyles } from '../../theme/themedStyles';
import { DayPassesDialog } from '../pdf/DayPassesDialog';
import { plannedTimesOf, rowsOfKind, rowsWith } from './outcomes';
import { ReadRows } from './ReadRows';

interface ImportResultProps {
  reading: ImportReading;
  onImportAnother: () => void;
}

const resultWords = (rows: ImportRow[]) => {
  const [made, updated] = [rowsWith('new', rows).length, rowsWith('updated', rows).length];
  const cancelled = rowsOfKind('cancelled', rows).length;
  const unchanged = rowsWith('exists', rows).length - cancelled;
  const title = [
    (made > 0 || updated === 0) && `${countOf(made, 'trip')} imported`,
    updated > 0 && `${countOf(updated, 'trip')} updated`,
  ];
  const message = [
    made > 0 && 'New trips are on Board, under Assigned.',
    updated > 0 && 'Each update is on its trip’s timeline.',
    unchanged > 0 && `Already here, and unchanged: ${countOf(unchanged, 'trip')}.`,
    cancelled > 0 && `Still cancelled: ${countOf(cancelled, 'trip')}.`,
  ];
  return { title: title.filter(Boolean).join(', '), message: message.filter(Boolean).join(' ') };
};

/** What an import stored, the passes that come next, and the rows that it left out. */
export const ImportResult = ({ reading: { rows }, onImportAnother }: ImportResultProps) => {
  const styles = useStyles();
  const { timezone } = useYard().center;
  const [printing, setPrinting] = useState(false);
  const leftOut = rowsWith('invalid', rows);
  const [earliest] = [...plannedTimesOf('new', rows), ...plannedTimesOf('updated', rows)];

  return (
    <ReadRows rows={leftOut}>
      <View style={styles.parts}>
        <Blank icon="checkmark-circle-outline" tone="good" {...resultWords(rows)}>
          <View style={styles.next}>
            <Button
              label="Print gate passes"
              icon="print-outline"
              variant="outline"
              size="medium"
              onPress={() => setPrinting(true)}
            />
            <Button
              label="Import another list"
              variant="bare"
              size="small"
              onPress={onImportAnother}
            />
          </View>
        </Blank>
        {leftOut.length > 0 && (
          <Section title="Left out">
            <Txt variant="small" tone="second">
              Fix these and import the whole list again. Nothing is made twice.
            </Txt>
          </Section>
        )}
        {printing && (
          <DayPassesDialog
            offeredDay={earliest && localDay(earliest, timezone)}
            onClose={() => setPrinting(false)}
          />
        )}
      </View>
    </ReadRows>
  );
};

const useStyles = themedStyles(({ space }) => ({
  parts: { gap: space.xl },
  next: { gap: space.xs, width: '100%', maxWidth: 340 },
}));
