import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '../../theme/metrics';
import { tones, type Tone } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import type { IconComponent } from './icon';

interface IconDiscProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
  radius?: number;
  /** Colour values that override those of `tone`. */
  color?: string;
  backgroundColor?: string;
}

export function IconDisc({
  icon: Icon,
  tone = 'neutral',
  size = sizes.iconDisc,
  radius = radii.round,
  color,
  backgroundColor,
}: IconDiscProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          borderRadius: radius,
          backgroundColor: backgroundColor ?? colors[tones[tone].tint],
        },
      ]}
    >
      <Icon
        size={Math.max(sizes.icon.small, size / 2)}
        color={color ?? colors[tones[tone].text]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
