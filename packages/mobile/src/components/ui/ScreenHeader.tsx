import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import type { IconComponent } from './icon';
import { RoundButton } from './RoundButton';

interface HeaderAction {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

export interface ScreenHeaderProps {
  title: string;
  action?: HeaderAction;
  onBack: () => void;
}

export function ScreenHeader({
  title,
  action,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <HeaderButton icon={ChevronLeft} label={t('back')} onPress={onBack} />
      <AppText
        role="heading"
        variant="headline"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>
        {action && <HeaderButton {...action} />}
      </View>
    </View>
  );
}

function HeaderButton(action: HeaderAction): ReactElement {
  return (
    <RoundButton
      variant="plain"
      color="primaryText"
      iconSize={28}
      {...action}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  action: { width: sizes.touchTarget },
});
