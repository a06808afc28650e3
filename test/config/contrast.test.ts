import { createPalette, STOOL_SWATCHES } from '@/constants/colors';
import { ACCENT_NAMES } from '@/domain/settings';

const MIN_CONTRAST_RATIO = 4.5;
const MIN_GRAPHIC_CONTRAST_RATIO = 3;

const SURFACES = [
  'pageBackground',
  'surface',
  'surfaceGradientTop',
  'surfaceGradientBottom',
  'surfaceInset',
];
const TONES = ['accent', 'normal', 'abnormal', 'noPoop', 'stool', 'destructive'];

/** Each pair is a text token and a background token. */
const TOKEN_PAIRS = [
  ...['foreground', 'foregroundMuted', ...TONES].flatMap((text) =>
    SURFACES.map((surface) => [text, surface]),
  ),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ...TONES.map((tone) => ['foreground', `${tone}Tint`]),
  ['onAccent', 'accent'],
  ['onAbnormal', 'abnormalMedium'],
  ['onAbnormal', 'abnormalHigh'],
];

const PALETTE_OPTIONS = ['light', 'dark'].flatMap((colorScheme) =>
  ACCENT_NAMES.flatMap((accentName) =>
    [false, true].map((isHighContrast) => ({ colorScheme, accentName, isHighContrast })),
  ),
);

/** The relative luminance of WCAG 2. */
function computeLuminance(hexColor: string) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...hexColors: string[]) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('computeContrastRatio gives 4.54 for #767676 on white', () => {
  expect(computeContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

test.each(PALETTE_OPTIONS)('every text and surface pair reaches 4.5:1 with %j', (options) => {
  const palette = createPalette(options);

  const failingPairs = TOKEN_PAIRS.filter(
    ([text, surface]) => computeContrastRatio(palette[text], palette[surface]) < MIN_CONTRAST_RATIO,
  );

  expect(failingPairs).toEqual([]);
});

test.each(['light', 'dark'])(
  'every chart series reaches 3:1 in %s high contrast',
  (colorScheme) => {
    const palette = createPalette({ colorScheme, accentName: 'green', isHighContrast: true });
    const seriesTokens = Object.keys(palette).filter((token) => /^chart(?!Empty)/.test(token));

    const failingTokens = seriesTokens.filter(
      (token) => computeContrastRatio(palette[token], palette.surface) < MIN_GRAPHIC_CONTRAST_RATIO,
    );

    expect(failingTokens).toEqual([]);
  },
);

test.each(Object.entries(STOOL_SWATCHES))(
  'the checkmark on the %s swatch reaches 4.5:1',
  (_color, { fill, checkmark }) => {
    expect(computeContrastRatio(fill, checkmark)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  },
);
