import type { MoveKey } from '@outgate/domain';

/** What the button for each move says, wherever it is offered. */
export const MOVE_LABELS: Record<MoveKey, string> = {
  arrival: 'Register arrival',
  dock_assigned: 'Send to dock',
  loading_start: 'Start loading',
  loading_end: 'End loading',
  billing: 'Record billing',
  departure: 'Register departure',
};
