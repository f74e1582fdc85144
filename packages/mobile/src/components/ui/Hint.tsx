import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import type { IconComponent } from './icon';

interface HintProps {
  icon: IconComponent;
  text: string;
  iconSize?: number;
  style?: StyleProp<ViewStyle>;
}

/** A line of small print after an icon. */
export function Hint({
  icon: Icon,
  text,
  iconSize = sizes.icon.inline,
  style,
}: HintProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.hint, style]}>
      <View style={styles.icon}>
        <Icon size={iconSize} color={colors.textSecondary} />
      </View>
      <AppText variant="footnote" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', gap: spacing.xs },
  icon: { height: sizes.icon.small, justifyContent: 'center' },
  text: { flexShrink: 1 },
});
