import { darkTheme, lightTheme } from './theme';

const luminance = (hex) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, channel) => {
    const level = parseInt(hex.slice(1 + 2 * channel, 3 + 2 * channel), 16) / 255;
    return sum + weight * (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4);
  }, 0);

const contrast = (a, b) => {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
};

/** The pairs of one of `inks` on one of `grounds` that fall short of `least`. */
const shortOf = (least, inks, grounds) =>
  Object.entries(inks).flatMap(([inkName, ink]) =>
    Object.entries(grounds)
      .filter(([, ground]) => !(contrast(ink, ground) >= least))
      .map(([name, ground]) => `${inkName} on ${name}: ${contrast(ink, ground).toFixed(2)}`),
  );

it('measures contrast as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(shortOf(4.5, { grey: '#777777' }, { white: '#FFFFFF' })).toEqual(['grey on white: 4.48']);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_, { colors, text, tones }) => {
  const { canvas, card, panel, accent, fieldEdge, switchOff, lateEdge, onAccent, onBad } = colors;
  const each = (part) =>
    Object.fromEntries(Object.entries(tones).map(([name, tone]) => [name, tone[part]]));

  it('has text and inks that read on the canvas, a card and a quiet panel', () => {
    expect(shortOf(4.5, { ...text, ...each('ink') }, { canvas, card, panel })).toEqual([]);
  });

  it.each(Object.entries(tones))('has text that reads on the %s wash', (_, { ink, wash }) => {
    expect(shortOf(4.5, { ink, ...text }, { wash })).toEqual([]);
  });

  it('has inks that read on a late card', () => {
    expect(shortOf(4.5, each('ink'), { late: tones.late.wash })).toEqual([]);
  });

  it('has labels that read on filled buttons', () => {
    expect(shortOf(4.5, { onAccent }, { accent })).toEqual([]);
    expect(shortOf(4.5, { onBad }, { bad: tones.bad.ink })).toEqual([]);
  });

  it('has edges and fills that can be made out', () => {
    expect(shortOf(3, { accent, fieldEdge, switchOff, lateEdge }, { canvas, card })).toEqual([]);
  });
});
