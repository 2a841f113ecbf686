import { logLines } from './logLines';

const centers = [{ id: 'mty', name: 'Monterrey' }];
const ana = {
  name: 'Ana',
  external_subject: 'ana@example.com',
  role: 'traffic',
  center_ids: ['mty', 'tij'],
  active: true,
};

const entry = (fields) => ({
  id: '1',
  center_id: 'mty',
  made_at: '2027-01-07T15:00:00.000Z',
  made_by_name: 'Marta',
  subject: 'user',
  subject_name: 'Ana',
  action: 'changed',
  before: null,
  after: null,
  ...fields,
});

const inWords = (...entries) =>
  logLines(entries.map(entry), centers).map(({ title, details }) => [
    title,
    ...details.map(({ label, from, to }) => [label, from, to].filter(Boolean).join(' > ')),
  ]);

it.each([
  [
    [
      'Added Ana',
      'Email > ana@example.com',
      'Role > Traffic',
      'Centers > Monterrey, another center',
    ],
    { action: 'added', after: ana },
  ],
  [
    ['Changed Ana', 'Role > Traffic > Supervisor'],
    { before: ana, after: { ...ana, role: 'supervisor' } },
  ],
  [
    ['Removed Ana', 'Centers > Monterrey, another center > another center'],
    { before: ana, after: { ...ana, center_ids: ['tij'] } },
  ],
  [['Ended all sessions of Ana'], { action: 'sessions_ended' }],
  [
    ['Restored dock D4', 'State > Deactivated > Active'],
    {
      subject: 'dock',
      subject_name: 'D4',
      before: { active: false, deactivated_at: '2027-01-06T15:00:00.000Z' },
      after: { active: true, deactivated_at: null },
    },
  ],
  [
    ['Changed the Arrived threshold', 'Late after > 60 min > Never'],
    {
      subject: 'threshold',
      subject_name: 'arrived',
      before: { max_minutes: 60 },
      after: { max_minutes: null },
    },
  ],
])('says %j', (words, fields) => {
  expect(inWords(fields)).toEqual([words]);
});

it('tells a run of docks as one line, apart from a dock added later', () => {
  const added = (label, fields = {}) => ({
    id: label,
    subject: 'dock',
    subject_name: label,
    action: 'added',
    after: { label },
    ...fields,
  });
  const run = ['D12', 'D11', 'D10', 'D9', 'D8', 'D7'].map((label) => added(label));

  expect(inWords(added('Ramp', { made_at: '2027-01-07T15:01:00.000Z' }), ...run)).toEqual([
    ['Added dock Ramp'],
    ['Added 6 docks', 'Labels > D7, D8, D9 … D12'],
  ]);
});
