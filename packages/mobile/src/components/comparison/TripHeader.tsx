import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  CURRENT_LOCATION,
  ENDPOINT_NAMES,
  type EndpointName,
  type TripEndpoint,
  type TripEndpoints,
} from '../../domain/tripEndpoints';
import { useEndpointLabel } from '../../hooks/planning/useEndpointLabel';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { RoundButton } from '../ui/RoundButton';
import { Touchable } from '../ui/Touchable';

export const TRIP_HEADER_HEIGHT = 2 * sizes.touchTarget;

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
  return (
    <View style={styles.header}>
      <RoundButton
        icon={ChevronLeft}
        label={t('common:back')}
        variant="plain"
        onPress={onBack}
      />
      <View style={styles.rows}>
        {ENDPOINT_NAMES.map(name => (
          <EndpointRow
            key={name}
            name={name}
            endpoint={endpoints[name]}
            onPress={() => onEdit(name)}
          />
        ))}
        <View style={styles.separator} />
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
  onPress: () => void;
}

function EndpointRow({
  name,
  endpoint,
  onPress,
}: EndpointRowProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { text, description } = useEndpointLabel(name, endpoint);
  const isOrigin = name === 'origin';
  const town = endpoint === CURRENT_LOCATION ? null : endpoint.town;
  return (
    <Touchable aria-label={description} style={styles.row} onPress={onPress}>
      {isOrigin ? (
        <View style={styles.originHalo}>
          <View style={styles.originDot} />
        </View>
      ) : (
        <Flag size={sizes.icon.small} color={colors.textPrimary} />
      )}
      <AppText
        weight={isOrigin ? 'medium' : 'semibold'}
        numberOfLines={1}
        style={styles.text}
      >
        {text}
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
  row: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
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
