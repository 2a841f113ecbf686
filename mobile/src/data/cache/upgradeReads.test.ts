import { upgradeRead } from './upgradeReads';
import { yardKeys } from './yardKeys';

test.each([
  ['Inspection', 7],
  ['Breath test', 0],
])('a saved inspection labelled %s gains %i points, as on the server', (label, points) => {
  const saved = { event_types: [{ key: 'inspection', label }] };
  const [inspection] = upgradeRead(yardKeys.setup('center'), saved).event_types;
  expect(inspection.checklist).toHaveLength(points);
});
