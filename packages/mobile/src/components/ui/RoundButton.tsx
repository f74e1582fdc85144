import type { ReactElement } from 'react';

import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { IconComponent } from './icon';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_SIZES = { floating: 22, filled: 20, plain: 24 };

interface RoundButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  variant?: keyof typeof ICON_SIZES;
  color?: ColorName;
  iconSize?: number;
}

export function RoundButton({
  icon: Icon,
  label,
  variant = 'filled',
  color = 'textPrimary',
  iconSize = ICON_SIZES[variant],
  style,
  ...touchableProps
}: RoundButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon size={iconSize} color={colors[color]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  floating: { backgroundColor: colors.surface, ...shadows.floating },
  filled: { backgroundColor: colors.fill },
  plain: { backgroundColor: 'transparent' },
}));
