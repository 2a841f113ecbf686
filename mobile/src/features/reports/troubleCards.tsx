import { STAGE_NAMES, countText, minutesText, shortDayText, type Report } from '@outgate/domain';
import { Pill } from '../../components/Pill';
import { BarChart } from './BarChart';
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

interface LateTripsProps {
  report: Report;
  kind: keyof typeof LATENESS;
  columns?: 1 | 2;
}

/** Late trips of one kind: how many in each stage, then the worst of them. */
export const LateTrips = ({ report, kind, columns }: LateTripsProps) => {
  const { title, note, none } = LATENESS[kind];
  const { total, items } = report[kind];
  if (total === 0) {
    return (
      <ChartCard title={title} note={note} columns={columns}>
        <NothingToChart icon="checkmark" tone="good" message={none} />
      </ChartCard>
    );
  }
  return (
    <ChartCard
      title={title}
      note={note}
      columns={columns}
      aside={<Pill tone="late" icon="time" label={tripsText(total)} />}
    >
      <BarChart
        outOf={total}
        bars={report.stages.map(({ stage, [kind]: trips }) => ({
          label: STAGE_NAMES[stage],
          value: trips,
          text: countText(trips),
          tone: 'late',
        }))}
      />
      <ShortList
        title={title}
        total={total}
        kept="longest"
        figureTone="late"
        items={items.map(({ id, code, carrier, stage, minutes }) => ({
          id,
          code,
          figure: minutesText(minutes),
          detail: `${STAGE_NAMES[stage]} · ${carrier}`,
        }))}
      />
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
