import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { motion, radii } from '../../theme/metrics';

interface CardProps extends ViewProps {
  isSelected?: boolean;
  isMuted?: boolean;
}

export function Card({
  isSelected = false,
  isMuted = false,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, isMuted && styles.muted, style]} {...viewProps}>
      <Animated.View
        style={[
          styles.selection,
          {
            opacity: isSelected ? 1 : 0,
            transitionProperty: 'opacity',
            transitionDuration: motion.selectionMs,
          },
        ]}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    isolation: 'isolate',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  muted: { borderColor: colors.fill, backgroundColor: colors.fill },
  // A layer of its own, so that the thicker border does not move the content.
  selection: {
    position: 'absolute',
    inset: -1,
    zIndex: -1,
    pointerEvents: 'none',
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: colors.primaryText,
    backgroundColor: colors.primaryTint,
  },
}));
