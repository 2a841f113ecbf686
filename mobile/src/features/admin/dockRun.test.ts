import { dockLabelsIn } from './dockRun';

it.each([
  [' D1 ', ['D1']],
  ['D9 to D11', ['D9', 'D10', 'D11']],
  ['D1 TO d2', ['D1', 'D2']],
  ['D1 to 3', ['D1', 'D2', 'D3']],
  ['3..1', ['1', '2', '3']],
  ['A-08 - A-10', ['A-08', 'A-09', 'A-10']],
  ['Bay 2 door 1 east – 2', ['Bay 2 door 1 east', 'Bay 2 door 2 east']],
  ['A1 to A2, Ramp,, A2', ['A1', 'A2', 'Ramp']],
  ['D1-D3', ['D1', 'D2', 'D3']],
  ['A1-2', ['A1-2']],
  ['1-3', ['1', '2', '3']],
  ['09-10', ['09', '10']],
  ['Next to 4', ['Next to 4']],
  ['A1 to B4', ['A1 to B4']],
  [' , ', []],
])('reads "%s"', (text, labels) => {
  expect(dockLabelsIn(text)).toEqual(labels);
});

it('stops just past the limit, however long the run', () => {
  expect(dockLabelsIn('1 to 999999999')).toHaveLength(201);
});
