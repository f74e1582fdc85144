import type { ReactElement } from 'react';
import Animated, {
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { ColorName } from '../../theme/colors';
import { motion, sizes } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const ROTATION: CSSAnimationProperties = {
  animationName: {
    from: { transform: [{ rotate: '0deg' }] },
    to: { transform: [{ rotate: '360deg' }] },
  },
  animationDuration: motion.spinnerMs,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
};

interface SpinnerProps {
  size?: number;
  color?: ColorName;
}

/** Decorative: the text beside it tells screen readers what is loading. */
export function Spinner({
  size = sizes.icon.medium,
  color = 'primaryText',
}: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      aria-hidden
      style={[{ width: size, height: size }, !isMotionReduced && ROTATION]}
    >
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <G fill="none" stroke={colors[color]} strokeWidth={3}>
          <Circle cx={12} cy={12} r={10} strokeOpacity={0.25} />
          <Path d="M12 2a10 10 0 0 1 10 10" strokeLinecap="round" />
        </G>
      </Svg>
    </Animated.View>
  );
}
