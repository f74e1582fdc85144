import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/metrics';

interface BottomPanelProps {
  children: ReactNode;
  onHeightChange: (height: number) => void;
}

/** Looks like a sheet but is fixed, so a jolted thumb cannot drag it away. */
export function BottomPanel({
  children,
  onHeightChange,
}: BottomPanelProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <View
      style={styles.panel}
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.sheet,
  },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
  },
}));
