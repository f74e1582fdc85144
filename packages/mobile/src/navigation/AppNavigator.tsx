import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useVehicles } from '../hooks/useVehicles';
import { ComparisonScreen } from '../screens/ComparisonScreen';
import { GuidanceScreen } from '../screens/GuidanceScreen';
import { MapScreen } from '../screens/MapScreen';
import { PreferencesScreen } from '../screens/PreferencesScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { VehicleFormScreen } from '../screens/VehicleFormScreen';
import { VehicleSetupScreen } from '../screens/VehicleSetupScreen';
import { VehiclesScreen } from '../screens/VehiclesScreen';
import { useNavigationTheme } from '../theme/useNavigationTheme';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/**
 * Saving the first vehicle, or deleting all data, swaps the two groups of
 * screens, which also resets the history.
 */
export function AppNavigator() {
  const hasVehicle = useVehicles().activeVehicle !== null;
  const theme = useNavigationTheme();
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasVehicle ? (
          <Stack.Group>
            <Stack.Screen name="Map" component={MapScreen} />
            <Stack.Screen
              name="Search"
              component={SearchScreen}
              options={{ presentation: 'transparentModal', animation: 'fade' }}
            />
            <Stack.Screen
              name="Comparison"
              component={ComparisonScreen}
              options={{ animation: 'fade', fullScreenGestureEnabled: false }}
            />
            <Stack.Screen name="Vehicles" component={VehiclesScreen} />
            <Stack.Screen name="Preferences" component={PreferencesScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen
              name="Guidance"
              component={GuidanceScreen}
              options={{ gestureEnabled: false }}
            />
          </Stack.Group>
        ) : (
          <Stack.Screen name="VehicleSetup" component={VehicleSetupScreen} />
        )}
        <Stack.Screen
          name="VehicleForm"
          component={VehicleFormScreen}
          navigationKey={hasVehicle ? 'app' : 'setup'}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
