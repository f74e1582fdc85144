import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/metrics';

/** A row of information that floats over the map and takes no touches. */
export function MapPill({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[useStyles().pill, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderRadius: radii.tripHeader,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
    ...shadows.floating,
  },
}));
