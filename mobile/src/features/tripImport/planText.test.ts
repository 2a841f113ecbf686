import { oddDayWarnings, planLines } from './planText';

const CALENDAR = { timezone: 'America/Mexico_City', today: '2027-01-07' };

const rowsAt = (outcome, ...times) =>
  times.map((time) => ({
    outcome,
    trip: { planned_load_at: new Date(`${time}-06:00`).toISOString() },
  }));

it('says what will be made and updated, on the center’s clock', () => {
  const rows = [
    ...rowsAt('new', '2027-01-08T21:30', '2027-01-08T05:00'),
    ...rowsAt('updated', '2027-01-08T23:00', '2027-01-09T01:00'),
    ...rowsAt('exists', '2027-01-20T05:00'),
  ];
  expect(planLines(rows, CALENDAR)).toEqual([
    '2 trips for Friday 8 January, 05:00 to 21:30',
    '2 updates for Friday 8 January, 23:00 to Saturday 9 January, 01:00',
  ]);
});

it('calls out days in the past, and those more than 30 days ahead', () => {
  const rows = rowsAt(
    'new',
    '2026-12-31T08:00',
    '2027-01-06T23:59',
    '2027-01-07T00:00',
    '2027-02-06T23:59',
    '2027-02-07T00:00',
  );
  expect(oddDayWarnings(rows, CALENDAR)).toEqual([
    '2 trips are in the past: Thursday 31 December 2026, Wednesday 6 January.',
    '1 trip is more than 30 days ahead: Sunday 7 February.',
  ]);
});
