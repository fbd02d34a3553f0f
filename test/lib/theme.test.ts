import { expect, test } from '@jest/globals';

import { COLORS, CORAL_GRADIENT, TEXT_COLORS, TONE_FILLS } from '../../lib/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const { inverse, ...darkTextColors } = TEXT_COLORS;

/** The relative luminance of `hexColor` (#RRGGBB), as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(foreground, background) {
  const luminances = [foreground, background].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('computeContrast gives the known ratios of black and of #767676 on white', () => {
  expect(computeContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(computeContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

test.each(Object.entries(darkTextColors))(
  '%s text is legible on the page and on cards',
  (_, color) => {
    expect(computeContrast(color, COLORS.background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    expect(computeContrast(color, COLORS.card)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);

test.each(Object.entries(TONE_FILLS))(
  '%s and body text are legible on its soft fill',
  (tone, fill) => {
    expect(computeContrast(TEXT_COLORS[tone], fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    expect(computeContrast(TEXT_COLORS.body, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);

test.each([
  ['a primary button', TEXT_COLORS.coral],
  ['a toast', TEXT_COLORS.body],
])('inverse text is legible on %s', (_, fill) => {
  expect(computeContrast(inverse, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each(CORAL_GRADIENT)('body text is legible on the gradient stop %s', (fill) => {
  expect(computeContrast(TEXT_COLORS.body, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test('the difficulty stars meet the contrast for graphics on a card', () => {
  expect(computeContrast(COLORS.star, COLORS.card)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
});
