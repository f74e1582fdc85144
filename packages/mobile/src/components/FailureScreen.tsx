import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomPadding } from '../hooks/useBottomPadding';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../theme/metrics';
import { EmptyState } from './ui/EmptyState';

interface FailureScreenProps {
  kind: 'crash' | 'storageError';
  onRetry: () => void;
}

export function FailureScreen({
  kind,
  onRetry,
}: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={[styles.content, { paddingTop, paddingBottom }]}
    >
      <EmptyState
        icon={TriangleAlert}
        title={t(`${kind}.title`)}
        text={t(`${kind}.text`)}
        action={{ label: t('tryAgain'), icon: RefreshCw, onPress: onRetry }}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.surface },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
}));
