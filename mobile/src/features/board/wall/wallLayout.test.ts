import { wallLayout } from './wallLayout';

const FULL_HD = { width: 1888, height: 960 };

const section = (title, count) => ({
  title,
  lines: Array.from({ length: count }, (_, at) => ({ id: `${title} ${at}` })),
});
const layOut = (counts, area = FULL_HD) => {
  const sections = counts.map((count, at) => section(`Group ${at}`, count));
  return wallLayout(sections, section('Due next', 200), area);
};
const linesIn = ({ columns }) =>
  columns.flat().filter(({ kind, section }) => kind === 'line' && section.title !== 'Due next');

test.each([[[8, 15, 15, 15, 15]], [[8, 2, 56, 1, 1]], [[0, 60, 0, 0, 0]], [[20, 14, 30, 9, 7]]])(
  'sixty units and the overdue ones fit at full size, however they are spread: %j',
  (counts) => {
    const layout = layOut(counts);
    expect(linesIn(layout)).toHaveLength(counts.reduce((sum, count) => sum + count));
    expect(layout.scale).toBeGreaterThanOrEqual(1);
    for (const column of layout.columns) {
      expect(column.length * layout.rowHeight).toBeLessThanOrEqual(FULL_HD.height + 0.01);
      expect([column[0].kind, column.at(-1).kind]).toEqual(['heading', 'line']);
    }
  },
);

test('a quiet yard gets larger lines, and the trips due next never make them smaller', () => {
  const { scale, columns } = layOut([1, 2, 3]);
  expect(scale).toBeGreaterThan(1.3);
  expect(columns.at(-1).at(-1).section.title).toBe('Due next');
});

test('past what can be read, the longest section says how many it leaves out', () => {
  const layout = layOut([400, 15, 30, 10, 5]);
  const more = layout.columns.flat().filter(({ kind }) => kind === 'more');
  expect(more).toMatchObject([{ section: { title: 'Group 0' } }]);
  expect(linesIn(layout).length + more[0].count).toBe(460);
});
