import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import type { IconComponent } from './icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'fill', content: 'textPrimary' },
  secondaryAccent: { background: 'fill', content: 'primaryText' },
  destructive: { background: 'destructive', content: 'onPrimary' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof sizes.button;
  icon?: IconComponent;
}

export function Button({
  label,
  variant = 'primary',
  size = 'medium',
  icon: Icon,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, content } = VARIANTS[variant];
  const isSmall = size === 'small';

  return (
    <Touchable
      style={[
        styles.button,
        isSmall && styles.small,
        { backgroundColor: colors[background], minHeight: sizes.button[size] },
        style,
      ]}
      {...touchableProps}
    >
      {Icon && <Icon size={sizes.icon[size]} color={colors[content]} />}
      <AppText
        variant={isSmall ? 'label' : 'headline'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radii.button,
  },
  small: { gap: spacing.xs, borderRadius: radii.smallButton },
  label: { flexShrink: 1 },
});
