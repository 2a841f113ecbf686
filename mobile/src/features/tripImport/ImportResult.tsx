import { countOf, localDay, type ImportReading } from '@outgate/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Blank } from '../../components/Blank';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { Txt } from '../../components/Txt';
import { themedStyles } from '../../theme/themedStyles';
import { DayPassesDialog } from '../papers/DayPassesDialog';
import { useYard } from '../yard/useYard';
import { rowsWith } from './outcomes';
import { ReadRows } from './ReadRows';

interface ImportResultProps {
  reading: ImportReading;
  onImportAnother: () => void;
}

/** What an import stored, the passes that come next, and the rows that it left out. */
export const ImportResult = ({ reading: { rows }, onImportAnother }: ImportResultProps) => {
  const styles = useStyles();
  const { timezone } = useYard().center;
  const [printing, setPrinting] = useState(false);
  const existing = rowsWith('exists', rows).length;
  const leftOut = rowsWith('invalid', rows);
  const [earliest] = rows
    .flatMap((row) => (row.outcome === 'new' ? row.trip.planned_load_at : []))
    .sort();

  return (
    <ReadRows rows={leftOut}>
      <View style={styles.parts}>
        <Blank
          icon="checkmark-circle-outline"
          tone="good"
          title={`${countOf(rowsWith('new', rows).length, 'trip')} imported`}
          message={`New trips are on Board, under Assigned.${existing > 0 ? ` Already here, and unchanged: ${countOf(existing, 'trip')}.` : ''}`}
        >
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
