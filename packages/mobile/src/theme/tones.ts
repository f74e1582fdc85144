import type { ColorName } from './colors';

interface ToneColors {
  /** For rings and bars: at least 3:1 contrast. */
  graphic: ColorName;
  /** For text and icons: at least 4.5:1 contrast, on `tint` too. */
  text: ColorName;
  tint: ColorName;
}

/** Every score band is also a tone. */
export const tones = {
  neutral: { graphic: 'borderStrong', text: 'textSecondary', tint: 'fill' },
  primary: { graphic: 'primary', text: 'primaryText', tint: 'primaryTint' },
  good: { graphic: 'scoreGood', text: 'scoreGoodText', tint: 'scoreGoodTint' },
  fair: { graphic: 'scoreFair', text: 'scoreFairText', tint: 'scoreFairTint' },
  tight: {
    graphic: 'scoreTight',
    text: 'scoreTightText',
    tint: 'scoreTightTint',
  },
  unknown: { graphic: 'scoreUnknown', text: 'textSecondary', tint: 'fill' },
} satisfies Record<string, ToneColors>;

export type Tone = keyof typeof tones;
