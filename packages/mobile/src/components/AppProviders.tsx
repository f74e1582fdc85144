import { useCallback, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';

import { ConnectivityProvider } from '../context/ConnectivityContext';
import { CoverageProvider } from '../context/CoverageContext';
import { LocaleProvider } from '../context/LocaleContext';
import { StorageProvider } from '../context/StorageContext';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/useTheme';
import { ErrorBoundary } from './ErrorBoundary';
import { FailureScreen } from './FailureScreen';
import { SharingSync } from './sharing/SharingSync';
import { showToast, ToastHost } from './ui/toast';

/** The state that every screen relies on. Needs the services and safe areas. */
export function AppProviders({ children }: PropsWithChildren): ReactElement {
  const { isDark } = useTheme();
  const styles = useStyles();
  return (
    <LocaleProvider>
      <View style={styles.root}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <ConnectivityProvider>
          <AppStorageProvider>
            <ErrorBoundary>
              <SharingSync />
              <CoverageProvider>{children}</CoverageProvider>
            </ErrorBoundary>
          </AppStorageProvider>
        </ConnectivityProvider>
        <ToastHost />
      </View>
    </LocaleProvider>
  );
}

function AppStorageProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const showSaveError = useCallback(
    () => showToast(t('saveFailed'), 'error'),
    [t]
  );
  return (
    <StorageProvider
      onSaveError={showSaveError}
      renderOpenError={retry => (
        <FailureScreen kind="storageError" onRetry={retry} />
      )}
    >
      {children}
    </StorageProvider>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.surface },
}));
