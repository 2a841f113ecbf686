import { holdsDay, localDay, type Report } from '@outgate/domain';
import { View } from 'react-native';
import { Blank } from '../../components/Blank';
import { themedStyles } from '../../theme/themedStyles';
import { EventsPerType, MinutesPerStage, TripsPerStatus } from './barCards';
import { BilledTotals } from './BilledTotals';
import { CarrierTable } from './CarrierTable';
import { DeparturesPerDay } from './DeparturesPerDay';
import { Headlines } from './Headlines';
import { LateTrips, SealMismatches } from './troubleCards';
import type { ChoiceChange, ReportChoice } from './useReportChoice';
import { HOW_TRIPS_COUNT } from './wording';

interface ReportCardsProps {
  report: Report;
  choice: ReportChoice;
  onChoose: (change: ChoiceChange) => void;
  onOpenLog: (typeKey: string) => void;
}

/** The whole report: one column on a phone, and up to three at a desk. */
export const ReportCards = ({ report, choice, onChoose, onOpenLog }: ReportCardsProps) => {
  const { timezone } = choice.center;
  const styles = useStyles();
  const today = localDay(report.as_of, timezone);
  const running = holdsDay(report, today);
  const oneDay = report.from === report.to;
  const stages = <MinutesPerStage report={report} />;
  const events = <EventsPerType report={report} onOpenLog={onOpenLog} />;

  if (report.trips === 0) {
    return (
      <View style={styles.rows}>
        <Blank
          icon="bar-chart-outline"
          title="No trips in this range"
          message={`Try other dates${choice.carrier ? ', or all carriers' : ''}. ${HOW_TRIPS_COUNT}`}
        />
        <View style={styles.row}>{report.events.length > 0 && events}</View>
      </View>
    );
  }

  return (
    <View style={styles.rows}>
      <Headlines report={report} timezone={timezone} />
      <View style={styles.row}>
        <TripsPerStatus report={report} />
        {oneDay ? stages : <DeparturesPerDay report={report} today={today} />}
      </View>
      <View style={styles.row}>
        {!oneDay && stages}
        <CarrierTable
          carriers={report.carriers}
          onReview={choice.carrier ? undefined : (carrier) => onChoose({ carrier })}
        />
      </View>
      <View style={styles.row}>
        {running && <LateTrips report={report} kind="late_now" />}
        <LateTrips
          report={report}
          kind="over_limit"
          columns={running ? 1 : 2}
          narrowing={{ stage: choice.stage, onChange: (stage) => onChoose({ stage }) }}
        />
        {events}
      </View>
      <View style={styles.row}>
        <SealMismatches flagged={report.flagged} />
        <BilledTotals totals={report.billed} />
      </View>
    </View>
  );
};

const useStyles = themedStyles(({ space }) => ({
  rows: { gap: space.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
}));
