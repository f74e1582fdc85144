import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '../../theme/metrics';
import { tones, type Tone } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tone?: Tone;
  /** Set on a filled or tinted parent, where a neutral badge would vanish. */
  isOnFill?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = 'neutral',
  isOnFill = false,
  style,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { text, tint } = tones[tone];
  const background = isOnFill && tint === 'fill' ? 'surface' : tint;
  return (
    <View
      style={[styles.badge, { backgroundColor: colors[background] }, style]}
    >
      <AppText variant="badge" color={text} align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: sizes.badge,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge,
  },
});
