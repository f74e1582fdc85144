import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { motion, radii, sizes } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { IconComponent } from './icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

const ROW_HEIGHT = 66;
const TRACK_WIDTH = 51;
const TRACK_PADDING = 2;
const THUMB_SIZE = 27;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchRowProps {
  icon: IconComponent;
  title: string;
  subtitle: string;
  isOn: boolean;
  hasSeparator?: boolean;
  onChange: (isOn: boolean) => void;
}

/** A list row that acts as one switch, for touch and for screen readers. */
export function SwitchRow({
  icon,
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      leading={<IconTile icon={icon} />}
      trailing={<Switch isOn={isOn} />}
      minHeight={ROW_HEIGHT}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}

function Switch({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const transitionDuration = useReducedMotion() ? 0 : motion.selectionMs;
  return (
    <Animated.View
      style={[
        styles.track,
        {
          backgroundColor: isOn ? colors.primary : colors.borderStrong,
          transitionProperty: 'backgroundColor',
          transitionDuration,
        },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          {
            transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
            transitionProperty: 'transform',
            transitionDuration,
          },
        ]}
      >
        {isOn && (
          <Check
            size={sizes.icon.inline}
            strokeWidth={3}
            color={colors.primary}
          />
        )}
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.round,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.onPrimary,
  },
}));
