import { ARTWORK_COLORS } from '../artworkColors';
import { PALETTES } from '../palette';
import { TONES } from '../tones';

/** The minimum ratios: WCAG AAA text for sunlight, AA text, and AA non-text. */
const PRIMARY_TEXT_RATIO = 7;
const TEXT_RATIO = 4.5;
const GRAPHIC_RATIO = 3;

/** The surfaces on which the components draw each colour. */
const PRIMARY_TEXT_SURFACES = {
  text: ['background', 'card', 'inputFill', 'errorTint', 'accentTint'],
  secondaryText: ['background', 'card', 'inputFill', 'errorTint', 'accentTint'],
};
const TEXT_SURFACES = {
  accent: ['card', 'inputFill', 'errorTint', 'accentTint'],
  error: ['card', 'errorTint'],
  warning: ['card'],
  onFooter: ['footer', 'footerButton', 'toast'],
  footerLabel: ['footer'],
  highlight: ['footer', 'toast'],
  toastError: ['toast'],
};
const GRAPHIC_SURFACES = {
  inputBorder: ['card', 'inputFill'],
  accent: ['divider'],
};
const DRAWING_LABEL_FILLS = {
  labelOnSoil: ['soil'],
  labelOnFill: ['load', 'haul', 'dump', 'return', 'spot'],
};

/** Returns the WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(surfacesByColor: Record<string, string[]>) {
  return Object.entries(surfacesByColor).flatMap(([color, surfaces]) =>
    surfaces.map((surface) => [color, surface]),
  );
}

test('getContrastRatio matches the published ratios', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrastRatio('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

describe.each(Object.values(PALETTES))(
  'the $scheme palette',
  ({ scheme, colors, modules, drawing }) => {
    test.each(listPairs(PRIMARY_TEXT_SURFACES))('%s on %s is at least 7:1', (color, surface) => {
      expect(getContrastRatio(colors[color], colors[surface])).toBeGreaterThanOrEqual(
        PRIMARY_TEXT_RATIO,
      );
    });

    test('text on the sky of Home is at least 7:1', () => {
      expect(getContrastRatio(colors.text, ARTWORK_COLORS[scheme].sky)).toBeGreaterThanOrEqual(
        PRIMARY_TEXT_RATIO,
      );
    });

    test.each(listPairs(TEXT_SURFACES))('%s on %s is at least 4.5:1', (color, surface) => {
      expect(getContrastRatio(colors[color], colors[surface])).toBeGreaterThanOrEqual(TEXT_RATIO);
    });

    test.each(Object.entries(TONES))('the %s tone is at least 4.5:1', (_, { content, fill }) => {
      expect(getContrastRatio(colors[content], colors[fill])).toBeGreaterThanOrEqual(TEXT_RATIO);
    });

    test.each(Object.entries(modules))('%s on its tint is at least 4.5:1', (_, { color, tint }) => {
      expect(getContrastRatio(color, tint)).toBeGreaterThanOrEqual(TEXT_RATIO);
    });

    test.each(listPairs(GRAPHIC_SURFACES))('%s against %s is at least 3:1', (color, surface) => {
      expect(getContrastRatio(colors[color], colors[surface])).toBeGreaterThanOrEqual(
        GRAPHIC_RATIO,
      );
    });

    test.each(listPairs(DRAWING_LABEL_FILLS))('drawn %s on %s is at least 4.5:1', (color, fill) => {
      expect(getContrastRatio(drawing[color], drawing[fill])).toBeGreaterThanOrEqual(TEXT_RATIO);
    });

    test.each(['label', 'dimensionLine'])('drawn %s on a card is at least 4.5:1', (color) => {
      expect(getContrastRatio(drawing[color], colors.card)).toBeGreaterThanOrEqual(TEXT_RATIO);
    });
  },
);
