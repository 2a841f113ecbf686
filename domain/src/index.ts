export * from './access.ts';
export * from './boardAccess.ts';
export * from './board.ts';
export * from './changeText.ts';
export { canCorrectBilling, eventsAsEntered } from './commands/billing.ts';
export { differences, liveBilling, newValues } from './commands/outcome.ts';
export type { CommandContext, EventOutcome, Outcome } from './commands/outcome.ts';
export {
  rollbackOnVoid,
  stepLostOnVoid,
  voidLeavesUnbilled,
  voidProblem,
} from './commands/voiding.ts';
export * from './docks.ts';
export * from './eventFields.ts';
export * from './eventKinds.ts';
export * from './eventTime.ts';
export * from './flags.ts';
export * from './keys.ts';
export * from './limits.ts';
export type * from './model.ts';
export * from './money.ts';
export * from './people.ts';
export * from './photos.ts';
export * from './planFields.ts';
export { lastMoveLike, plainPresence, tripMovedBy, unitMoves } from './presence.ts';
export * from './refusal.ts';
export type { CsvFile } from './reports/csvFile.ts';
export * from './reports/eventLog.ts';
export * from './reports/period.ts';
export { countsOf, groupsOf, sumOf } from './reports/statistics.ts';
export * from './reports/visit.ts';
export * from './roles.ts';
export * from './scanning.ts';
export type { ImportAnswers } from './schemas/tripImport.ts';
export { sealDiffers, sealHiddenFrom, sealsAfter, withSealHidden } from './seals.ts';
export * from './seenUnit.ts';
export * from './setup.ts';
export * from './stages.ts';
export * from './statuses.ts';
export * from './stays.ts';
export * from './text.ts';
export * from './time.ts';
export { inTimelineOrder } from './timeline.ts';
export * from './timeText.ts';
export * from './timeZones.ts';
export * from './tripImport.ts';
export * from './tripLink.ts';
export * from './tripSearch.ts';
export * from './unitsInside.ts';
