import { pointsText } from '../eventFields.ts';
import { eventName, yardEventName } from '../eventKinds.ts';
import { flagWording } from '../flags.ts';
import type { EventType, LoggedEvent } from '../model.ts';
import { invalidInput } from '../refusal.ts';
import { textCell, timeCellsIn } from './csvCells.ts';
import { amountCell, columnKinds, csvFile, numbersAsTyped, yesOrNo } from './csvFile.ts';
import type { ReportScope } from './period.ts';

/** A misspelt type is refused, since an empty log would say that nothing happened. */
export const loggedTypeKeys = ({ type, event_types }: ReportScope) => {
  const keys = event_types.map(({ key }) => key);
  if (!type) return keys;
  if (keys.includes(type)) return [type];
  throw invalidInput({ type: 'This center has no such event type' });
};

/** Names a type for its events both with and without a trip: `Came back / Visitor entry`. */
export const loggedTypeName: typeof eventName = (typeKey, types) =>
  [...new Set([eventName(typeKey, types), yardEventName(typeKey, types)])].join(' / ');

export const loggedEventName = ({ trip_id, type_key }: LoggedEvent, types: EventType[]) =>
  (trip_id ? eventName : yardEventName)(type_key, types);

const { ours, typed } = columnKinds<LoggedEvent>();

export const eventsCsvFor = (scope: ReportScope) => {
  const { center, event_types } = scope;
  const timeCell = timeCellsIn(center.timezone);
  const columns = [
    ours('Occurred at', (event) => timeCell(event.occurred_at)),
    typed('Event', (event) => loggedEventName(event, event_types)),
    typed('Trip code', (event) => event.trip_code),
    typed('Unit plate', (event) => event.unit_plate),
    typed('Carrier', (event) => event.carrier),
    typed('Recorded by', (event) => event.recorded_by_name),
    typed('Seal', (event) => event.seal_no),
    typed('Dock', (event) => event.dock_label),
    ours('Pallets', (event) => event.pallet_count),
    typed('Trailer seen', ({ seen }) => seen?.trailer_no),
    typed('Driver seen', ({ seen }) => seen?.driver_name),
    ours('Turned away', (event) => yesOrNo(event.turned_away)),
    typed('Checks failed', ({ checks }) => pointsText(checks, false)),
    typed('Checks passed', ({ checks }) => pointsText(checks, true)),
    typed('Note', (event) => event.note),
    ours('Photos', (event) => event.photo_paths.length),
    typed('Flag', ({ flag, clearing }) => {
      const raised = flag ?? clearing;
      return raised && flagWording(raised);
    }),
    ours('Flag cleared at', ({ clearing }) => clearing && timeCell(clearing.cleared_at)),
    typed('Flag cleared by', ({ clearing }) => clearing?.cleared_by_name),
    typed('Clearing reason', ({ clearing }) => clearing?.reason),
    ours('Voided', (event) => yesOrNo(event.voided)),
    ours('Voided at', (event) => timeCell(event.voided_at)),
    typed('Voided by', (event) => event.voided_by_name),
    typed('Void reason', (event) => event.void_reason),
    typed('Document number', ({ billing }) => billing?.document_no),
    ours('Amount', amountCell),
    ours('Currency', ({ billing }) => billing?.currency),
    ours('Entered at', (event) => timeCell(event.captured_at)),
    ours('Received at', (event) => timeCell(event.synced_at)),
    ours('Center', () => textCell(center.code)),
    ours('Time zone', () => center.timezone),
    ours('Type key', (event) => textCell(event.type_key)),
    ours('Event id', (event) => event.id),
  ];
  return csvFile('events', scope, [...columns, numbersAsTyped(columns)]);
};
