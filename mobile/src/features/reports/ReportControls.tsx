import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, presetPeriods, type Period } from '@outgate/domain';
import { reportRangeSchema, type ReportRange } from '@outgate/domain/schemas';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ChipRow } from '../../components/ChipRow';
import { Dialog } from '../../components/Dialog';
import { DateField } from '../../components/form/DateField';
import { Sheet } from '../../components/Sheet';
import { SheetRow } from '../../components/SheetRow';
import { useYard } from '../../data/cache/useYard';
import { useWideScreen } from '../../hooks/useWideScreen';
import { themedStyles } from '../../theme/themedStyles';
import type { ChoiceChange, ChosenPeriod, ReportChoice } from './useReportChoice';
import { periodText } from './wording';

interface ReportControlsProps {
  choice: ReportChoice;
  onChoose: (change: ChoiceChange) => void;
  /** Further buttons. */
  children?: ReactNode;
}

/** The presets, the dates, the center for those who work in several, and any chosen carrier. */
export const ReportControls = ({ choice, onChoose, children }: ReportControlsProps) => {
  const { center, period, carrier, today } = choice;
  const styles = useStyles();
  const wide = useWideScreen();
  const { centers } = useYard();
  const [asking, setAsking] = useState<'dates' | 'center'>();
  const presets = presetPeriods(today);

  const close = () => setAsking(undefined);
  const choose: typeof onChoose = (change) => {
    close();
    onChoose(change);
  };

  return (
    <View style={[styles.controls, wide && styles.inOneRow]}>
      <View style={wide && styles.presets}>
        <ChipRow<ChosenPeriod>
          label="Range"
          options={presets.map((preset) => ({ value: preset, label: preset.label }))}
          value={presets.find(({ from, to }) => from === period.from && to === period.to) ?? period}
          onChange={(preset) => choose({ period: preset })}
        />
      </View>
      <View style={styles.buttons}>
        <Button
          variant="outline"
          size="small"
          icon="calendar-outline"
          label={periodText(period)}
          aria-label={`Dates: ${periodText(period)}`}
          onPress={() => setAsking('dates')}
          style={styles.button}
        />
        {centers.length > 1 && (
          <Button
            variant="outline"
            size="small"
            icon="business-outline"
            label={center.code}
            aria-label={`Center: ${center.code}`}
            onPress={() => setAsking('center')}
            style={styles.button}
          />
        )}

        {children}
        {carrier && (
          <Button
            size="small"
            icon="close"
            label={`Only ${carrier}`}
            aria-label={`Only ${carrier}. Show all carriers`}
            onPress={() => choose({ carrier: undefined })}
            style={styles.button}
          />
        )}
      </View>

      {asking === 'dates' && (
        <RangeDialog
          range={{ center: center.id, from: period.from, to: period.to }}
          onChoose={(dates) => choose({ period: dates })}
          onClose={close}
        />
      )}
      <Sheet visible={asking === 'center'} title="Report on" onClose={close}>
        {centers.map((other) => (
          <SheetRow
            key={other.id}
            title={other.name}
            detail={other.code}
            chosen={other.id === center.id}
            onPress={() => choose({ center: other })}
          />
        ))}
      </Sheet>
    </View>
  );
};

interface RangeDialogProps {
  range: ReportRange;
  onChoose: (period: Period) => void;
  onClose: () => void;
}

/** Asks for a first and a last day. */
const RangeDialog = ({ range, onChoose, onClose }: RangeDialogProps) => {
  const { control, handleSubmit } = useForm({
    defaultValues: range,
    resolver: zodResolver(reportRangeSchema),
  });
  return (
    <Dialog
      title="Choose dates"
      message={`Up to ${LIMITS.reportDays} days, both ends included.`}
      confirmLabel="Run report"
      onConfirm={handleSubmit(onChoose)}
      onClose={onClose}
    >
      <DateField control={control} name="from" label="From" required />
      <DateField control={control} name="to" label="To" required />
    </Dialog>
  );
};

const useStyles = themedStyles(({ space }) => ({
  controls: { gap: space.sm },
  inOneRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xxl },
  presets: { flexGrow: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, maxWidth: '100%' },
  button: { flexGrow: 1 },
}));
