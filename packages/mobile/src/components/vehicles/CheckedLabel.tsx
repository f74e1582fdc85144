import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';

export function CheckedLabel({ text }: { text: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.label}>
      <CircleCheck size={sizes.icon.inline} color={colors.primaryText} />
      <AppText
        variant="caption"
        weight="semibold"
        color="primaryText"
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  text: { flexShrink: 1 },
});
