/** A good value for each of an event's own fields, for the tests that follow them all. */
export const SAMPLE_FIELDS = {
  dock_id: 'D1',
  pallet_count: 1200,
  seal_no: 'S-100',
  photo_paths: ['gate.jpg'],
  note: 'Checked',
};
