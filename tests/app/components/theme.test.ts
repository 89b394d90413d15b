import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { darkTheme, lightTheme } from '../../../src/theme/themes';

/** WCAG 2's relative luminance of `#RRGGBB`. */
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const levels = pair.map((hex) => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const GROUNDS = ['page', 'card', 'well'];
const TINTS = ['accentTint', 'warningTint', 'dangerTint'];

const TEXT_PAIRS = Object.entries({
  text: [...GROUNDS, ...TINTS],
  textSecondary: [...GROUNDS, ...TINTS, 'hairline'],
  accent: [...GROUNDS, 'accentTint'],
  warning: [...GROUNDS, 'warningTint'],
  danger: [...GROUNDS, 'dangerTint'],
  onAccent: ['accent'],
  onDanger: ['danger'],
  onBrass: ['brass'],
  onCamera: ['camera'],
}).flatMap(([ink, grounds]) => grounds.map((ground) => [ink, ground]));

test('the measure gives WCAG’s known values', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightTheme, MD3LightTheme],
  ['dark', darkTheme, MD3DarkTheme],
])('the %s theme', (_, { colors, paper }, material) => {
  test.each(TEXT_PAIRS)('%s on %s keeps a contrast of 4.5', (ink, ground) => {
    expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(GROUNDS)('a control’s outline on %s keeps 3', (ground) => {
    expect(contrast(colors.outline, colors[ground])).toBeGreaterThanOrEqual(3);
  });

  test('gives each of Paper’s colours one of ours', () => {
    const { elevation, ...flat } = paper.colors;
    expect(Object.keys(paper.colors).sort()).toEqual(
      Object.keys(material.colors).sort(),
    );
    expect(['transparent', ...Object.values(colors)]).toEqual(
      expect.arrayContaining(Object.values({ ...flat, ...elevation })),
    );
  });
});
