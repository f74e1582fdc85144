import type { ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  Text,
  type TextProps,
  type TextStyle,
} from 'react-native';

import type { ColorName } from '../../theme/colors';
import {
  fontFamilies,
  MAX_FONT_SCALE,
  typography,
  type FontWeight,
  type TextVariant,
} from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Equal-width digits, for a figure that changes on screen. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        isTabular && styles.tabular,
        style,
        textProps.adjustsFontSizeToFit &&
          Platform.OS === 'ios' &&
          styles.shrinkable,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  // iOS shrinks text to 4 points if rounding leaves its frame below lineHeight.
  shrinkable: { lineHeight: undefined },
});
