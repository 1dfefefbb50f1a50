import { darkTheme, lightTheme, type ColorName } from '../../src/theme/colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const TEXT_COLORS: ColorName[] = [
  'text',
  'secondaryText',
  'accent',
  'danger',
  'success',
  'warning',
];
const SURFACES: ColorName[] = ['page', 'card', 'inset'];

/** Returns red, green, blue and alpha from 0 to 1. */
function parseColor(hex: string) {
  return hex
    .padEnd(9, 'F')
    .match(/\w\w/g)!
    .map((byte) => parseInt(byte, 16) / 255);
}

/** Returns WCAG's relative luminance of `color` drawn over `backdrop`. */
function computeLuminance(color: string, backdrop = color) {
  const channels = parseColor(color);
  const alpha = channels[3]!;
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const value = channels[index]! * alpha + parseColor(backdrop)[index]! * (1 - alpha);
    return (
      luminance + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function computeContrast(foreground: string, background: string, backdrop?: string) {
  const luminances = [computeLuminance(foreground), computeLuminance(background, backdrop)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function createPairs<First, Second>(firstItems: First[], secondItems: Second[]) {
  return firstItems.flatMap((first) => secondItems.map((second) => [first, second] as const));
}

test('the contrast of #767676 on white is the reference value', () => {
  expect(computeContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, hues }) => {
  test.each([
    ...createPairs(TEXT_COLORS, SURFACES),
    ['onFill', 'accentFill'],
    ['onFill', 'dangerFill'],
    ['onOverlay', 'overlay'],
    ['overlayAccent', 'overlay'],
    ['secondaryText', 'fill'],
    ['text', 'highlight'],
  ] as const)('%s text on %s meets WCAG AA', (foreground, background) => {
    const contrast = computeContrast(colors[foreground], colors[background], colors.card);
    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(createPairs(Object.keys(hues) as (keyof typeof hues)[], SURFACES))(
    '%s text on its tint over the %s meets WCAG AA',
    (hue, surface) => {
      const contrast = computeContrast(hues[hue].text, hues[hue].tint, colors[surface]);
      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each([
    ['accent', 'blue'],
    ['danger', 'red'],
  ] as const)('a button’s %s label on its tint meets WCAG AA', (color, hue) => {
    const contrast = computeContrast(colors[color], hues[hue].tint, colors.card);
    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(['outline', 'star', 'accentFill'] as const)(
    '%s graphics on a card meet WCAG AA',
    (color) => {
      expect(computeContrast(colors[color], colors.card)).toBeGreaterThanOrEqual(
        MIN_GRAPHIC_CONTRAST,
      );
    },
  );
});
