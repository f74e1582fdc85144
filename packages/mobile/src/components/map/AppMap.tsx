import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../../context/ServicesContext';
import type { MapViewProps } from '../../services/mapView';
import { motion } from '../../theme/metrics';

interface AppMapProps extends Omit<MapViewProps, 'cameraDurationMs'> {
  cameraDurationMs?: number;
}

/** The map behind a screen. Its camera jumps when Reduce Motion is on. */
export function AppMap({
  cameraDurationMs = motion.cameraMs,
  ...props
}: AppMapProps): ReactElement {
  const { MapView } = useServices();
  const durationMs = useReducedMotion() ? 0 : cameraDurationMs;
  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView {...props} cameraDurationMs={durationMs} />
    </View>
  );
}
