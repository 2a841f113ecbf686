/** A good value for each of an event's own fields, for the tests that follow them all. */
export const SAMPLE_FIELDS = {
  dock_id: 'D1',
  pallet_count: 1200,
  seal_no: 'S-100',
  seen: { unit_plate: 'XYZ-987', trailer_no: 'R-9', driver_name: 'Ana Ruiz' },
  turned_away: true,
  checks: [{ item: 'Floor', passed: true }],
  raises_flag: true,
  photo_paths: ['gate.jpg'],
  note: 'Checked',
};
