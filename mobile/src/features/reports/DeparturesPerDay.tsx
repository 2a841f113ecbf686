import { addDays, countText, daysIn, shortDayText, type Day, type Report } from '@outgate/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Txt } from '../../components/Txt';
import { useTextScale } from '../../hooks/useTextScale';
import { useWideScreen } from '../../hooks/useWideScreen';
import { themedStyles } from '../../theme/themedStyles';
import { ChartCard, NothingToChart } from './ChartCard';
import { DayColumns } from './DayColumns';
import { RangeOverview } from './RangeOverview';
import { periodText } from './wording';

const TITLE = 'Departures per day';
const DIGIT_WIDTH = 8;
const COUNT_GAP = 5;

interface DeparturesPerDayProps {
  report: Report;
  today: Day;
}

/** How many trips left on each day of the range. */
export const DeparturesPerDay = ({ report, today }: DeparturesPerDayProps) => {
  const busiest = report.departures.reduce((most, day) => (day.trips >= most.trips ? day : most));
  if (busiest.trips === 0) {
    return (
      <ChartCard title={TITLE} columns={2}>
        <NothingToChart message="No trip departed in this range" />
      </ChartCard>
    );
  }
  const daysSoFar = daysIn(report.from, today < report.to ? today : report.to);
  const average = countText(Number((report.departed.trips / daysSoFar).toFixed(1)));
  const note = `Average ${average} · busiest ${shortDayText(busiest.day)}, with ${countText(busiest.trips)}`;
  return (
    <ChartCard title={TITLE} note={note} columns={2}>
      <DaysThatFit report={report} today={today} peak={busiest.trips} />
    </ChartCard>
  );
};

/** As many whole weeks as can show their counts, with ways to move through the rest. */
const DaysThatFit = ({ report, today, peak }: DeparturesPerDayProps & { peak: number }) => {
  const styles = useStyles();
  const wide = useWideScreen();
  const textScale = useTextScale();
  const [width, setWidth] = useState(0);
  const [wanted, setWanted] = useState<number>();

  const days = report.departures.length;
  const narrowest = Math.max(2, countText(peak).length) * DIGIT_WIDTH * textScale + COUNT_GAP;
  const room = Math.floor(width / narrowest) || 7;
  const shown = days <= room ? days : room - (room % 7) || room;
  const first = Math.max(0, Math.min(wanted ?? daysIn(report.from, today) - shown, days - shown));
  const paged = shown < days;

  return (
    <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {paged && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-back"
            label="Earlier days"
            disabled={first === 0}
            onPress={() => setWanted(first - shown)}
          />
          <Txt aria-live="polite" variant="smallBold" center style={styles.dates}>
            {periodText({
              from: addDays(report.from, first),
              to: addDays(report.from, first + shown - 1),
            })}
          </Txt>
          <IconButton
            icon="chevron-forward"
            label="Later days"
            disabled={first + shown === days}
            onPress={() => setWanted(first + shown)}
          />
        </View>
      )}
      <DayColumns
        days={report.departures.slice(first, first + shown)}
        today={today}
        peak={peak}
        height={wide && !paged ? 232 : 112}
        columnWidth={width / shown}
      />
      {paged && (
        <RangeOverview
          report={report}
          peak={peak}
          width={width}
          first={first}
          shown={shown}
          onPick={(place) => setWanted(Math.round(place - shown / 2))}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(({ colors, radius, space }) => ({
  chart: { flexGrow: 1, gap: space.md },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.panel,
  },
  dates: { flex: 1 },
}));
