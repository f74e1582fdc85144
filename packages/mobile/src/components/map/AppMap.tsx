import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../../context/ServicesContext';
import type { MapViewProps } from '../../services/mapView';
import { motion } from '../../theme/metrics';

/** The map behind a screen. Its camera jumps when Reduce Motion is on. */
export function AppMap(
  props: Omit<MapViewProps, 'cameraDurationMs'>
): ReactElement {
  const { MapView } = useServices();
  const cameraDurationMs = useReducedMotion() ? 0 : motion.cameraMs;
  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView {...props} cameraDurationMs={cameraDurationMs} />
    </View>
  );
}
