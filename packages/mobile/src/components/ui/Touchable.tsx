import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { motion } from '../../theme/metrics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.75;
const DISABLED_OPACITY = 0.4;

export interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPressIn' | 'onPressOut'
> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A pressable that dims and shrinks while it is held. */
export function Touchable({
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const enabledOpacity = isPressed ? PRESSED_OPACITY : 1;
  const scale = isPressed && !isMotionReduced ? motion.pressScale : 1;

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        {
          opacity: pressableProps.disabled ? DISABLED_OPACITY : enabledOpacity,
          transform: [{ scale }],
          transitionProperty: ['opacity', 'transform'],
          transitionDuration: motion.pressMs,
        },
      ]}
      {...pressableProps}
    />
  );
}
