import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import type { Tone } from '../../theme/tones';
import { AppText } from './AppText';
import type { IconComponent } from './icon';
import { IconDisc } from './IconDisc';

const TOAST_CONFIG = {
  success: ({ text1 }) => <ToastCard icon={Check} tone="good" text={text1} />,
  error: ({ text1 }) => (
    <ToastCard icon={CircleAlert} tone="tight" text={text1} />
  ),
  info: ({ text1 }) => <ToastCard icon={Info} tone="primary" text={text1} />,
} satisfies ToastConfig;

interface ToastCardProps {
  icon: IconComponent;
  tone: Tone;
  text: string | undefined;
}

export function showToast(
  text: string,
  type: keyof typeof TOAST_CONFIG = 'info'
): void {
  Toast.show({ type, text1: text });
  AccessibilityInfo.announceForAccessibility(text);
}

/** Toasts sit above a screen's bottom buttons, clear of the next maneuver. */
export function ToastHost(): ReactElement {
  const bottomOffset = useBottomPadding() + sizes.button.large + spacing.sm;
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottomOffset}
    />
  );
}

function ToastCard({ icon, tone, text }: ToastCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <IconDisc icon={icon} tone={tone} size={sizes.iconTile} />
      <AppText variant="label" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  text: { flexShrink: 1 },
}));
