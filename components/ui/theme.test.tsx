import { PALETTES } from './theme';

const GROUNDS = ['page', 'bar', 'card', 'raised'];
const INKS = ['text', 'secondary', 'accent', 'highlight', 'gain', 'loss', 'info'];

/** A hex colour's red, green and blue from 0 to 1, laid over `beneath` where it has an alpha. */
function paint(hex, beneath = [1, 1, 1]) {
  const [red, green, blue, alpha = 1] = hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
  return [red, green, blue].map((part, index) => part * alpha + beneath[index] * (1 - alpha));
}

/** WCAG 2's relative luminance. */
function luminance(colour) {
  const [red, green, blue] = colour.map((part) =>
    part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(hex, ground) {
  const [darker, lighter] = [luminance(paint(hex)), luminance(ground)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const leastContrast = (hex, grounds) => Math.min(...grounds.map((ground) => contrast(hex, ground)));

describe.each(Object.entries(PALETTES))('the %s theme', (_, palette) => {
  const grounds = GROUNDS.map((name) => paint(palette[name]));
  const washed = grounds.map((ground) => paint(palette.wash, ground));

  test.each(INKS)('%s reaches 4.5:1 on every ground, plain or washed', (ink) => {
    expect(leastContrast(palette[ink], [...grounds, ...washed])).toBeGreaterThanOrEqual(4.5);
  });

  test("a solid button's label reaches 4.5:1", () => {
    expect(contrast(palette.onAccent, paint(palette.accent))).toBeGreaterThanOrEqual(4.5);
  });

  test('control outlines reach 3:1', () => {
    expect(leastContrast(palette.outline, grounds)).toBeGreaterThanOrEqual(3);
  });
});

test.each(INKS)('%s reaches 4.5:1 on a camera panel over pure white', (ink) => {
  expect(contrast(PALETTES.dark[ink], paint(PALETTES.dark.glass))).toBeGreaterThanOrEqual(4.5);
});
