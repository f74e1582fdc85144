import type { ReactElement } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';

import { motion, radii } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const PULSE: CSSAnimationProperties = {
  animationName: { '50%': { opacity: 0.5 } },
  animationDuration: motion.skeletonMs,
  animationIterationCount: 'infinite',
};

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width = '100%',
  height,
  radius = radii.badge,
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.fill },
        !isMotionReduced && PULSE,
        style,
      ]}
    />
  );
}
