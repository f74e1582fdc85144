import { useNavigationState } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import Settings from 'lucide-react-native/icons/settings';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HomeSheet } from '../components/home/HomeSheet';
import { LocationBanner } from '../components/home/LocationBanner';
import { OverlayLegend } from '../components/home/OverlayLegend';
import { AppMap } from '../components/map/AppMap';
import { buildLocationMarker } from '../components/map/markers';
import { buildOverlayLines } from '../components/map/overlayLines';
import { SampleDataBadge } from '../components/SampleDataBadge';
import type { IconProps } from '../components/ui/icon';
import { RoundButton } from '../components/ui/RoundButton';
import { VehicleChip } from '../components/vehicles/VehicleChip';
import { useLocation } from '../context/LocationContext';
import type { Bounds } from '../domain/apiTypes';
import { getCenter, toLngLat, toPosition } from '../domain/geo';
import { createPointPlace, type Place } from '../domain/place';
import { CURRENT_LOCATION } from '../domain/tripEndpoints';
import { useHomeCamera } from '../hooks/planning/useHomeCamera';
import { useRecentPlaces } from '../hooks/planning/useRecentPlaces';
import { useRoadOverlay } from '../hooks/planning/useRoadOverlay';
import type { ScreenProps } from '../navigation/types';
import { sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

const OTHER_MAP_SCREENS = ['Comparison', 'Guidance'];
const CONTROL_ROW_HEIGHT = sizes.touchTarget + spacing.md;

export function MapScreen({
  navigation,
  route,
}: ScreenProps<'Map'>): ReactElement {
  const { t } = useTranslation('planning');
  const theme = useTheme();
  const top = useSafeAreaInsets().top + spacing.xs;
  const { fix, error } = useLocation();
  const { addPlace } = useRecentPlaces();
  const [camera, centerOn] = useHomeCamera(route.params);
  const [viewport, setViewport] = useState<Bounds | null>(null);
  const [sheetHeight, setSheetHeight] = useState(0);
  const { content, status } = useRoadOverlay(viewport);
  // Only the map on top holds native polylines.
  const isCovered = useNavigationState(({ routes }) =>
    routes.some(({ name }) => OTHER_MAP_SCREENS.includes(name))
  );
  const lines = useMemo(
    () => (content && !isCovered ? buildOverlayLines(content, theme) : []),
    [isCovered, content, theme]
  );

  function planTripTo(destination: Place): void {
    addPlace(destination);
    if (error) {
      navigation.navigate('Search', {
        endpointName: 'origin',
        endpoints: { destination },
      });
    } else {
      navigation.navigate('Comparison', {
        origin: CURRENT_LOCATION,
        destination,
      });
    }
  }

  return (
    <View style={styles.screen}>
      <AppMap
        camera={camera}
        padding={{
          top: top + CONTROL_ROW_HEIGHT,
          right: 0,
          bottom: sheetHeight + CONTROL_ROW_HEIGHT,
          left: 0,
        }}
        lines={lines}
        markers={fix && !isCovered ? [buildLocationMarker(toLngLat(fix))] : []}
        onViewportChange={setViewport}
        onLongPress={point =>
          planTripTo(createPointPlace(toPosition(point), t('droppedPin')))
        }
      />
      <View style={[styles.controls, { top }]}>
        <View style={styles.row}>
          <VehicleChip
            variant="floating"
            onPress={() => navigation.navigate('Vehicles')}
          />
          <RoundButton
            icon={Settings}
            label={t('settings')}
            variant="floating"
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
        {error && <LocationBanner error={error} />}
        <SampleDataBadge />
      </View>
      <View
        style={[
          styles.controls,
          styles.row,
          { bottom: sheetHeight + spacing.md },
        ]}
      >
        <OverlayLegend status={status} />
        {fix && (
          <RoundButton
            icon={RecentreIcon}
            label={t('recentre')}
            variant="floating"
            color="primaryText"
            onPress={() => centerOn(fix)}
          />
        )}
      </View>
      <HomeSheet
        needsTypedOrigin={error !== null}
        onSearch={endpointName =>
          navigation.navigate('Search', {
            endpointName,
            mapCenter: viewport && toPosition(getCenter(viewport)),
          })
        }
        onSelectPlace={planTripTo}
        onHeightChange={setSheetHeight}
      />
    </View>
  );
}

function RecentreIcon({ color }: IconProps): ReactElement {
  return <Navigation size={sizes.icon.medium} color={color} fill={color} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
