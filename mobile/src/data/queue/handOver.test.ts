import { EVENT_FIELDS } from '@outgate/domain';
import { SAMPLE_FIELDS } from '../../../../domain/test/sampleFields.ts';
import { keptAsNote, takenOver } from './handOver';

const NOW = '2027-01-07T18:00:00.000Z';
const BETO = { id: 'beto', name: 'Beto' };
const { photo_paths: _, ...FIELDS } = SAMPLE_FIELDS;

const queued = (fields) => ({
  owner: { id: 'ana', name: 'Ana' },
  type_label: 'Loading end',
  dock_label: 'D1',
  timezone: 'America/Monterrey',
  payload: { type_key: 'loading_end', occurred_at: NOW, ...fields },
});

test('an event that is taken over keeps every field', () => {
  expect(takenOver(queued(FIELDS), BETO).payload).toMatchObject({
    ...FIELDS,
    note: 'Taken over from Ana, who captured it. Checked',
  });
});

test.each(Object.keys(FIELDS))('an event that is kept as a note keeps its %s', (name) => {
  const noteWith = (value) => keptAsNote(queued({ [name]: value }), BETO, NOW).payload;
  expect(noteWith(FIELDS[name])).not.toEqual(noteWith(EVENT_FIELDS[name].empty));
  // As it is in an event that was queued before the field existed.
  expect(noteWith(undefined)).toEqual(noteWith(EVENT_FIELDS[name].empty));
});

test('a note holds the seal as a seal, and the dock and pallets as words', () => {
  const { dock_id, pallet_count, seal_no, note } = FIELDS;
  const { payload } = keptAsNote(queued({ dock_id, pallet_count, seal_no, note }), BETO, NOW);
  expect(payload).toMatchObject({ seal_no, dock_id: null, pallet_count: null });
  expect(payload.note).toMatch(/but not recorded\. Dock: D1\. Pallets: 1,200\. Checked$/);
});

test('an incident that the first release queued keeps its flag as a note', () => {
  expect(keptAsNote(queued({ type_key: 'incident' }), BETO, NOW).payload.raises_flag).toBe(true);
});
