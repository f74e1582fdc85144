import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconComponent } from './icon';
import { IconDisc } from './IconDisc';
import { RichText } from './RichText';

interface DialogProps {
  isVisible: boolean;
  icon: IconComponent;
  title: string;
  /** May hold `<b>` spans. */
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Also called by Android's back button. */
  onCancel: () => void;
}

export function Dialog({
  isVisible,
  icon,
  title,
  text,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onCancel}
    >
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={styles.center}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.dialog}>
          <View style={styles.message}>
            <IconDisc
              icon={icon}
              tone={isDestructive ? 'tight' : 'primary'}
              size={56}
            />
            <AppText role="heading" variant="title" align="center">
              {title}
            </AppText>
            <RichText
              variant="paragraph"
              color="textSecondary"
              boldColor="textPrimary"
              align="center"
            >
              {text}
            </RichText>
          </View>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="secondary"
            onPress={onCancel}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  scrim: { backgroundColor: colors.scrim },
  center: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 60,
  },
  dialog: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    gap: spacing.sm,
    padding: spacing.xl,
    paddingTop: spacing.xxl,
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
    ...shadows.dialog,
  },
  message: { alignItems: 'center', gap: spacing.md, marginBottom: spacing.md },
}));
