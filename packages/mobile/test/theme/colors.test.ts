import {
  darkColors,
  lightColors,
  type ColorName,
} from '../../src/theme/colors';
import { tones } from '../../src/theme/tones';

const SURFACES: ColorName[] = [
  'background',
  'surface',
  'card',
  'fill',
  'primaryTint',
];

const TEXT_PAIRS: ColorName[][] = [
  ...Object.values(tones).flatMap(({ text, tint }) =>
    [...SURFACES, tint].map(background => [text, background])
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'destructive'],
  ['onBanner', 'bannerSecondary'],
  ['onWarning', 'warning'],
];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(hexColors: string[]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('gives all text a contrast of 4.5 in the %s theme', (_, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    pair => getContrastRatio(pair.map(name => colors[name])) < 4.5
  );

  expect(failingPairs).toEqual([]);
});
