import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/metrics';

export const LOCATION_DOT_SIZE = { width: 22, height: 22 };

export function LocationDot({ hasHalo }: { hasHalo: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={hasHalo && styles.halo}>
      <View style={styles.location} />
    </View>
  );
}

export function RouteEndDot(): ReactElement {
  return <View style={useStyles().routeEnd} />;
}

const useStyles = createThemedStyles(({ colors, mapColors }) => ({
  halo: {
    padding: 14,
    borderRadius: radii.round,
    backgroundColor: mapColors.locationHalo,
  },
  location: {
    ...LOCATION_DOT_SIZE,
    borderWidth: 3,
    borderRadius: radii.round,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
  },
  routeEnd: {
    width: 13,
    height: 13,
    borderWidth: 2.5,
    borderRadius: radii.round,
    borderColor: colors.textPrimary,
    backgroundColor: colors.surface,
  },
}));
