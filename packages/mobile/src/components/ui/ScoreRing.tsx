import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { getScoreBand } from '../../domain/scoreBand';
import { motion } from '../../theme/metrics';
import { tones } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RING_SIZES = {
  large: { diameter: 46, strokeWidth: 4.5, textVariant: 'headline' },
  small: { diameter: 36, strokeWidth: 3.5, textVariant: 'footnote' },
} as const;
const DASH_LENGTH = 6.5;
const DASH_GAP = 3;

interface ScoreRingProps {
  score: number;
  /** Draws the ring grey and dashed, for a score of low confidence. */
  isGuess?: boolean;
  size?: keyof typeof RING_SIZES;
}

interface ArcProps {
  radius: number;
  arcLength: number;
  circumference: number;
}

export function ScoreRing({
  score,
  isGuess = false,
  size = 'large',
}: ScoreRingProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { diameter, strokeWidth, textVariant } = RING_SIZES[size];
  const band = getScoreBand(score, !isGuess);
  const radius = (diameter - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const Arc = isGuess ? DashedArc : SolidArc;

  return (
    <View
      accessible
      role="img"
      aria-label={t(isGuess ? 'guessedScore' : 'score', { score })}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <Svg width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
        <G
          fill="none"
          stroke={colors[tones[band].graphic]}
          strokeWidth={strokeWidth}
          transform={`translate(${diameter / 2} ${diameter / 2}) rotate(-90)`}
        >
          <Circle r={radius} strokeOpacity={0.2} />
          <Arc
            radius={radius}
            arcLength={(circumference * score) / 100}
            circumference={circumference}
          />
        </G>
      </Svg>
      <AppText variant={textVariant} weight="bold" allowFontScaling={false}>
        {score}
      </AppText>
    </View>
  );
}

function SolidArc({
  radius,
  arcLength,
  circumference,
}: ArcProps): ReactElement {
  const targetOffset = circumference - arcLength;
  const offset = useSharedValue(targetOffset);
  const animatedProps = useAnimatedProps(
    () => ({ strokeDashoffset: offset.get() }),
    [offset]
  );

  useEffect(() => {
    offset.set(withTiming(targetOffset, { duration: motion.ringMs }));
  }, [offset, targetOffset]);

  return (
    <AnimatedCircle
      r={radius}
      strokeLinecap="round"
      strokeDasharray={[circumference, circumference]}
      animatedProps={animatedProps}
    />
  );
}

function DashedArc({
  radius,
  arcLength,
  circumference,
}: ArcProps): ReactElement {
  const dashCount = Math.round(arcLength / (DASH_LENGTH + DASH_GAP));
  const dashes = Array.from({ length: dashCount }, () => [
    DASH_LENGTH,
    DASH_GAP,
  ]);
  return (
    <Circle r={radius} strokeDasharray={[...dashes.flat(), 0, circumference]} />
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
