import { STEPS } from '../eventKinds.ts';
import { flagText, flagWording } from '../flags.ts';
import type { BillingFields, FlagClearing, Trip } from '../model.ts';
import { mapPlanFields } from '../planFields.ts';
import { STAGE_NAMES, detentionMinutes, isLate, stageMinutes } from '../stages.ts';
import { STATUS_NAMES, TRIP_STATUSES } from '../statuses.ts';
import { textCell, timeCellsIn } from './csvCells.ts';
import { amountCell, columnKinds, csvFile, numbersAsTyped, yesOrNo } from './csvFile.ts';
import type { ReportScope } from './period.ts';
import { arrivalDelay, countedAt, minutesOnSite } from './visit.ts';

/** What one line of the file is written from. */
export interface CsvTrip extends Trip {
  arrival_seal: string | null;
  loading_seal: string | null;
  billing: BillingFields | null;
  clearings: Pick<FlagClearing, 'title' | 'detail' | 'reason'>[];
}

const { ours, typed } = columnKinds<CsvTrip>();

/** Apart from Amount, so that Amount adds up to the report's total. */
const CANCELLED_AMOUNT = ours('Cancelled amount', (trip) =>
  trip.status === 'cancelled' ? amountCell(trip) : null,
);

const columnsFor = ({ center, thresholds, now }: ReportScope) => {
  const timeCell = timeCellsIn(center.timezone);
  const plan = mapPlanFields(({ type, label, csvTitle = label }, key) =>
    type === 'time'
      ? ours(csvTitle, (trip) => timeCell(trip[key]))
      : typed(csvTitle, (trip) => trip[key]),
  );
  const first = [
    typed('Trip code', (trip) => trip.code),
    ours('Status', (trip) => STATUS_NAMES[trip.status]),
    ours('Report day', (trip) => timeCell(countedAt(trip, now)).slice(0, 10)),
    plan.destination,
    plan.carrier,
    plan.unit_plate,
    plan.trailer_no,
    plan.driver_name,
    typed('Dock', (trip) => trip.dock_label),
    plan.planned_load_at,
    ...TRIP_STATUSES.map((status) =>
      ours(`${STATUS_NAMES[status]} at`, (trip) => timeCell(trip[`${status}_at`])),
    ),
    ...STEPS.map((step) =>
      ours(`${STAGE_NAMES[step.from]} (min)`, (trip) => stageMinutes(trip, step)),
    ),
    ours('Arrival after planned (min)', arrivalDelay),
    ours('On site (min)', minutesOnSite),
    ours('Detention (min)', (trip) => detentionMinutes(trip, center.free_minutes)),
    ours('Late now', (trip) => yesOrNo(isLate(trip, thresholds, now))),
    ours('Over the limit in', (trip) =>
      trip.over_limit.map((stage) => STAGE_NAMES[stage]).join(' / '),
    ),
    typed('Arrival seal', (trip) => trip.arrival_seal),
    typed('Expected seal', (trip) => trip.expected_seal),
    typed('Outgoing seal', (trip) => trip.departed_at && trip.seal_no),
    ours('Seal mismatch', (trip) => yesOrNo(trip.seal_mismatch)),
    ours('Pallets', (trip) => trip.pallet_count),
    typed('Document number', ({ billing }) => billing && billing.document_no),
    ours('Document date', ({ billing }) => billing?.document_date),
    ours('Amount', (trip) => (trip.status === 'cancelled' ? null : amountCell(trip))),
    ours('Currency', ({ billing }) => billing?.currency),
    typed('Cancel reason', (trip) => trip.cancel_reason),
    plan.notes,
    ours('Center', () => textCell(center.code)),
    ours('Time zone', () => center.timezone),
  ];
  const fromTheGate = [
    typed('Seal at loading', (trip) => trip.loading_seal),
    typed('Plate seen', ({ seen }) => seen?.unit_plate),
    typed('Trailer seen', ({ seen }) => seen?.trailer_no),
    typed('Driver seen', ({ seen }) => seen?.driver_name),
    ours('Times turned away', (trip) => trip.times_turned_away),
    ours('Came back at', (trip) => timeCell(trip.returned_at)),
    ours('Flags', ({ flags }) => textCell(flags.map(flagText).join(' | '))),
    ours('Cleared flags', ({ clearings }) =>
      textCell(clearings.map((flag) => `${flagWording(flag)} (${flag.reason})`).join(' | ')),
    ),
  ];
  // Programs find columns by position, so a new plan field goes last.
  const added = Object.values(plan).filter((column) => !first.includes(column));
  const moreAsTyped = numbersAsTyped([...fromTheGate, ...added], 'More numbers as typed');
  return [...first, numbersAsTyped(first), CANCELLED_AMOUNT, ...fromTheGate, moreAsTyped, ...added];
};

export const tripsCsvFor = (scope: ReportScope) => csvFile('trips', scope, columnsFor(scope));
