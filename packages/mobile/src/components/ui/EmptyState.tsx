import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconComponent } from './icon';
import { IconDisc } from './IconDisc';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  text: string;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  icon,
  title,
  text,
  action,
  style,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      <View style={styles.message} aria-live="polite">
        <IconDisc icon={icon} size={72} />
        <AppText
          role="heading"
          variant="title"
          align="center"
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText variant="paragraph" color="textSecondary" align="center">
          {text}
        </AppText>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: spacing.sm },
});
