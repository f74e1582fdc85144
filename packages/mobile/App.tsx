import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from './src/components/AppProviders';
import { LocationProvider } from './src/context/LocationContext';
import { ServicesProvider } from './src/context/ServicesContext';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { Services } from './src/services/services';

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <AppProviders>
            <LocationProvider>
              <AppNavigator />
            </LocationProvider>
          </AppProviders>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
