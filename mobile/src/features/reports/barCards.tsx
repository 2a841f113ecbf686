import {
  STAGE_NAMES,
  STATUS_NAMES,
  countText,
  type Report,
  type StageFigures,
} from '@outgate/domain';
import { BarChart, type Bar } from '../../components/BarChart';
import { Pill } from '../../components/Pill';
import { ChartCard, NothingToChart } from './ChartCard';
import { HOW_TRIPS_COUNT, minutesOrNone, tripsText } from './wording';

interface BarCardProps {
  report: Report;
}

/** How many of the range's trips are in each status. */
export const TripsPerStatus = ({ report }: BarCardProps) => (
  <ChartCard
    title="Trips per status"
    note={HOW_TRIPS_COUNT}
    aside={<Pill tone="accent" label={tripsText(report.trips)} />}
  >
    <BarChart
      bars={report.statuses.map(({ status, trips }) => ({
        label: STATUS_NAMES[status],
        value: trips,
        text: countText(trips),
        tone: status,
      }))}
    />
  </ChartCard>
);

const stageBar = ({ stage, average_minutes, median_minutes, p90_minutes }: StageFigures): Bar => ({
  label: STAGE_NAMES[stage],
  value: average_minutes ?? 0,
  text: minutesOrNone(average_minutes),
  reach: p90_minutes ?? 0,
  detail:
    median_minutes === null || p90_minutes === null
      ? 'No trip has finished this stage'
      : `Median ${countText(median_minutes)} · 90th percentile ${countText(p90_minutes)}`,
});

/** How long each stage takes, typically and at its worst. */
export const MinutesPerStage = ({ report }: BarCardProps) => (
  <ChartCard title="Average minutes per stage" note="9 in 10 trips finish within the pale bar">
    <BarChart bars={report.stages.map(stageBar)} />
  </ChartCard>
);

interface EventsPerTypeProps extends BarCardProps {
  onOpenLog: (typeKey: string) => void;
}

/** How many events of each type occurred. Each bar opens them in the log. */
export const EventsPerType = ({ report, onOpenLog }: EventsPerTypeProps) => (
  <ChartCard title="Events per type" note="By the day they occurred, unless voided">
    {report.events.length > 0 ? (
      <BarChart
        bars={report.events.map(({ key, label, events }) => ({
          label,
          value: events,
          text: countText(events),
          action: {
            label: 'See them in the log',
            icon: 'chevron-forward',
            onPress: () => onOpenLog(key),
          },
        }))}
      />
    ) : (
      <NothingToChart message="No events occurred in this range" />
    )}
  </ChartCard>
);
