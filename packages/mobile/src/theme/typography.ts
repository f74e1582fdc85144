import type { TextStyle } from 'react-native';

/** One family per weight, so `fontWeight` is never set. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  display: 'InterDisplay-Bold',
};

export const MAX_FONT_SCALE = 2;

export type FontWeight = keyof typeof fontFamilies;

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  weight: FontWeight,
  letterSpacing: number
): TextStyle {
  return {
    fontSize,
    lineHeight,
    fontFamily: fontFamilies[weight],
    letterSpacing,
  };
}

export const typography = {
  display: createTextStyle(34, 40, 'display', -0.2),
  metric: createTextStyle(28, 32, 'display', -0.2),
  title: createTextStyle(22, 28, 'display', 0),
  headline: createTextStyle(17, 22, 'semibold', -0.22),
  body: createTextStyle(16, 21, 'medium', -0.18),
  label: createTextStyle(15, 20, 'semibold', -0.14),
  paragraph: createTextStyle(15, 20, 'regular', -0.14),
  footnote: createTextStyle(13, 18, 'regular', -0.08),
  caption: createTextStyle(12, 16, 'regular', -0.04),
  badge: createTextStyle(11, 14, 'semibold', 0),
};

export type TextVariant = keyof typeof typography;
