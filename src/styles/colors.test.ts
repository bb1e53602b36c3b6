import { darkColors, lightColors } from './colors';

const TONES = ['primary', 'warning', 'lab', 'medication', 'critical'];

const TEXT_PAIRS = [
  ...['text', 'textSecondary', ...TONES].flatMap(color => [
    [color, 'surface'],
    [color, 'background'],
  ]),
  ...TONES.map(tone => [tone, `${tone}Container`]),
  ['critical', 'labContainer'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'critical'],
  ['onTimer', 'timerBackground'],
  ['timerAccent', 'timerBackground'],
  ['timerAccent', 'brandDark'],
  ['onBrand', 'brand'],
];

/** Relative luminance, as WCAG 2 defines it. */
const getLuminance = (hex: string) => {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(hex.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_, colors) => {
  test.each(TEXT_PAIRS)(
    '%s on %s has a contrast of 4.5 or more',
    (text, background) => {
      const luminances = [text, background].map(
        name => getLuminance(colors[name]) + 0.05,
      );
      expect(
        Math.max(...luminances) / Math.min(...luminances),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
