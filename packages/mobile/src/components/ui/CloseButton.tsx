import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes } from '../../theme/metrics';
import { IconDisc } from './IconDisc';
import { Touchable } from './Touchable';

const DISC_SIZE = 32;
const TARGET_PADDING = (sizes.touchTarget - DISC_SIZE) / 2;

export function CloseButton({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable aria-label={t('close')} onPress={onPress} style={styles.target}>
      <IconDisc icon={X} size={DISC_SIZE} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the disc, not its target, with the screen margin.
  target: { padding: TARGET_PADDING, marginRight: -TARGET_PADDING },
});
