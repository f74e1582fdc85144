import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import {
  CURRENT_LOCATION,
  type EndpointName,
  type TripEndpoint,
  type TripEndpoints,
} from '../../domain/tripEndpoints';
import { useEndpointLabel } from '../../hooks/planning/useEndpointLabel';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { RoundButton } from '../ui/RoundButton';
import { Touchable } from '../ui/Touchable';

/** Two rows or, in a short window, one. */
export function useTripHeaderHeight(): number {
  return (useIsShortWindow() ? 1 : 2) * sizes.touchTarget;
}

interface TripHeaderProps {
  endpoints: TripEndpoints;
  onBack: () => void;
  onEdit: (name: EndpointName) => void;
  onSwap: () => void;
}

export function TripHeader({
  endpoints,
  onBack,
  onEdit,
  onSwap,
}: TripHeaderProps): ReactElement {
  const { t } = useTranslation(['comparison', 'common']);
  const styles = useStyles();
  const isInline = useIsShortWindow();
  return (
    <View style={styles.header}>
      <RoundButton
        icon={ChevronLeft}
        label={t('common:back')}
        variant="plain"
        onPress={onBack}
      />
      <View style={[styles.rows, isInline && styles.inlineRows]}>
        <EndpointRow
          name="origin"
          endpoint={endpoints.origin}
          style={isInline && styles.inlineOrigin}
          onPress={() => onEdit('origin')}
        />
        <EndpointRow
          name="destination"
          endpoint={endpoints.destination}
          style={isInline && styles.inlineDestination}
          onPress={() => onEdit('destination')}
        />
        {!isInline && <View style={styles.separator} />}
      </View>
      <RoundButton
        icon={ArrowUpDown}
        iconSize={sizes.icon.medium}
        label={t('swap')}
        variant="plain"
        color="textSecondary"
        onPress={onSwap}
      />
    </View>
  );
}

interface EndpointRowProps {
  name: EndpointName;
  endpoint: TripEndpoint;
  style: StyleProp<ViewStyle>;
  onPress: () => void;
}

function EndpointRow({
  name,
  endpoint,
  style,
  onPress,
}: EndpointRowProps): ReactElement {
  const { t } = useTranslation('comparison');
  const { colors } = useTheme();
  const styles = useStyles();
  const { text, description } = useEndpointLabel(name, endpoint);
  const isOrigin = name === 'origin';
  const isInline = useIsShortWindow();
  const town = isInline || endpoint === CURRENT_LOCATION ? null : endpoint.town;
  const isAbridged = isInline && endpoint === CURRENT_LOCATION;
  return (
    <Touchable
      aria-label={description}
      style={[styles.row, style]}
      onPress={onPress}
    >
      {isOrigin ? (
        <View style={styles.originHalo}>
          <View style={styles.originDot} />
        </View>
      ) : (
        <Flag size={sizes.icon.small} color={colors.textPrimary} />
      )}
      <AppText
        variant={isInline ? 'label' : 'body'}
        weight={isOrigin ? 'medium' : 'semibold'}
        numberOfLines={1}
        style={styles.text}
      >
        {isAbridged ? t('here') : text}
        {town !== null && town !== text && (
          <AppText
            variant="paragraph"
            color="textSecondary"
          >{`, ${town}`}</AppText>
        )}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, mapColors, shadows }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 2,
    borderRadius: radii.tripHeader,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  rows: { flex: 1 },
  inlineRows: { flexDirection: 'row', gap: spacing.md },
  inlineOrigin: { maxWidth: '45%', gap: spacing.xs },
  inlineDestination: { flex: 1, gap: spacing.xs },
  row: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flexShrink: 1 },
  separator: {
    position: 'absolute',
    top: sizes.touchTarget,
    left: sizes.icon.small + spacing.md,
    right: spacing.xs,
    height: 1,
    backgroundColor: colors.border,
  },
  originHalo: {
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: mapColors.locationHalo,
  },
  originDot: {
    width: 12,
    height: 12,
    borderRadius: radii.round,
    backgroundColor: colors.primaryText,
  },
}));
