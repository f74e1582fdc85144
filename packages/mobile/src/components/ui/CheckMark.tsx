import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

/** Marks the selected card. */
export function CheckMark({ size = 24 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Check size={size * 0.65} strokeWidth={3} color={colors.onPrimary} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
}));
