import type { TripRecord } from '../model.ts';
import { correctBilling, recordBilling } from './billing.ts';
import { clearFlag } from './clearing.ts';
import type { CommandContext } from './outcome.ts';
import { cancelTrip, editTrip } from './planning.ts';
import { recordEvent } from './recording.ts';
import { voidEvent } from './voiding.ts';

const deciders = {
  recordEvent,
  voidEvent,
  editTrip,
  cancelTrip,
  recordBilling,
  correctBilling,
  clearFlag,
};

export type CommandKind = keyof typeof deciders;
export type CommandInput<Kind extends CommandKind> = Parameters<(typeof deciders)[Kind]>[1];
export type CommandOutcome<Kind extends CommandKind> = ReturnType<(typeof deciders)[Kind]>;

/** One thing that someone asks of a trip, with its input as its schema parsed it. */
export interface TripCommand<Kind extends CommandKind = CommandKind> {
  kind: Kind;
  input: CommandInput<Kind>;
}

// The same table, typed so that a kind picks its own input and outcome.
const decide: {
  [Kind in CommandKind]: (
    record: TripRecord,
    input: CommandInput<Kind>,
    context: CommandContext,
  ) => CommandOutcome<Kind>;
} = deciders;

/** Decides every write to a trip: returns the record as it should be stored, or throws a Refusal. */
export const applyCommand = <Kind extends CommandKind>(
  record: TripRecord,
  { kind, input }: TripCommand<Kind>,
  context: CommandContext,
): CommandOutcome<Kind> => decide[kind](record, input, context);
