import {
  STAGE_NAMES,
  countText,
  minutesText,
  shortDayText,
  type LateTrip,
  type OpenStatus,
  type OverrunTrip,
  type Report,
} from '@outgate/domain';
import { BarChart, type Bar } from '../../components/BarChart';
import { Pill } from '../../components/Pill';
import { Skeleton } from '../../components/Skeleton';
import { ChartCard, NothingToChart } from './ChartCard';
import { ShortList } from './ShortList';
import { tripsText } from './wording';

const LATENESS = {
  late_now: {
    title: 'Late now',
    note: 'Still in a stage, and past its limit',
    none: 'No trip is late right now',
  },
  over_limit: {
    title: 'Ran late',
    note: 'Finished a stage over its limit',
    none: 'No finished stage went over its limit',
  },
};

/** Where a trip ran late in several stages, each has a line with its minutes. */
const lateDetail = (trip: LateTrip | OverrunTrip) =>
  'overruns' in trip && trip.overruns.length > 1
    ? [
        trip.carrier,
        ...trip.overruns.map(
          ({ stage, minutes }) => `${STAGE_NAMES[stage]}: ${minutesText(minutes)}`,
        ),
      ].join('\n')
    : `${STAGE_NAMES[trip.stage]} · ${trip.carrier}`;

interface LateTripsProps {
  report: Report;
  kind: keyof typeof LATENESS;
  columns?: 1 | 2;
  /** Lets each bar narrow the list to its stage. The report may not be of `stage` yet. */
  narrowing?: { stage?: OpenStatus; onChange: (stage?: OpenStatus) => void };
}

/** Late trips of one kind: how many in each stage, then the worst of them. */
export const LateTrips = ({ report, kind, columns, narrowing }: LateTripsProps) => {
  const { title, note, none } = LATENESS[kind];
  const { total, items } = report[kind];
  const chosen = narrowing?.stage;
  const loading = narrowing && chosen !== (report.late_stage ?? undefined);
  const actionFor = (stage: OpenStatus): Bar['action'] =>
    narrowing &&
    (stage === chosen
      ? {
          label: 'List every stage',
          icon: 'close-circle',
          chosen: true,
          onPress: () => narrowing.onChange(),
        }
      : { label: 'List only these', icon: 'filter', onPress: () => narrowing.onChange(stage) });

  if (report.stages.every((stage) => stage[kind] === 0)) {
    return (
      <ChartCard title={title} note={note} columns={columns}>
        <NothingToChart icon="checkmark" tone="good" message={none} />
      </ChartCard>
    );
  }
  return (
    <ChartCard
      title={title}
      note={chosen ? `Only in ${STAGE_NAMES[chosen]}` : note}
      columns={columns}
      aside={!loading && <Pill tone="late" icon="time" label={tripsText(total)} />}
    >
      <BarChart
        outOf={total}
        bars={report.stages.map(({ stage, [kind]: trips }) => ({
          label: STAGE_NAMES[stage],
          value: trips,
          text: countText(trips),
          tone: 'late',
          action: actionFor(stage),
        }))}
      />
      {loading ? (
        <Skeleton rows={3} height={48} />
      ) : total === 0 ? (
        <NothingToChart icon="checkmark" tone="good" message="No trip ran late in this stage" />
      ) : (
        <ShortList
          title={chosen ? `${title}: ${STAGE_NAMES[chosen]}` : title}
          total={total}
          kept="longest"
          figureTone="late"
          items={items.map((trip) => ({
            id: trip.id,
            code: trip.code,
            figure: minutesText(trip.minutes),
            detail: lateDetail(trip),
          }))}
        />
      )}
    </ChartCard>
  );
};

const MISMATCHES = 'Seal mismatches';

interface SealMismatchesProps {
  flagged: Report['flagged'];
}

/** Trips that left with another seal than the one expected. */
export const SealMismatches = ({ flagged: { total, items } }: SealMismatchesProps) => (
  <ChartCard
    title={MISMATCHES}
    note="The outgoing seal was not the one expected"
    aside={total > 0 && <Pill tone="bad" icon="flag" label={tripsText(total)} />}
    columns={2}
  >
    {total > 0 ? (
      <ShortList
        title={MISMATCHES}
        total={total}
        kept="latest"
        figureTone="second"
        items={items.map(({ id, code, carrier, day, expected_seal, seal_no }) => ({
          id,
          code,
          figure: shortDayText(day),
          detail: `Expected ${expected_seal}, left with ${seal_no} · ${carrier}`,
        }))}
      />
    ) : (
      <NothingToChart icon="checkmark" tone="good" message="No unit left with the wrong seal" />
    )}
  </ChartCard>
);
