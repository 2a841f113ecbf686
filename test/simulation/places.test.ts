import { expect, test } from 'vitest';
import { followTrucks } from './places.ts';
import { SEEDS, totalsOver } from './seeds.ts';

test(
  `over ${SEEDS} stormy days, Inside and Docks show every truck where it really is`,
  async () => {
    // Everything that a truck, a phone or the desk can do must have come up.
    expect(Object.keys(await totalsOver(followTrucks)).sort()).toEqual([
      'arrives',
      'arrivesUnplanned',
      'cancelled',
      'cancelledAtDock',
      'cancelledStays',
      'comesBack',
      'departs',
      'endsLoading',
      'isSent',
      'isTurnedAway',
      'keptAsVisitor',
      'leaves',
      'leavesByPlate',
      'leavesDock',
      'lostReplies',
      'replaces',
      'restarts',
      'startsLoading',
      'takesDock',
      'visitorStays',
      'visits',
      'voided',
    ]);
  },
  SEEDS * 2000,
);
