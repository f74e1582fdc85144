import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/**
 * Saving the first vehicle, or deleting all data, swaps the two groups of
 * screens, which also resets the history.
 */
export function AppNavigator() {
  const hasVehicle = false;
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasVehicle ? (
          <Stack.Group>{null}</Stack.Group>
        ) : (
          <Stack.Group>{null}</Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
