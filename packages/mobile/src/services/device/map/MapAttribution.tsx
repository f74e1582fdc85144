import { useTranslation } from 'react-i18next';
import { Image, Linking, Pressable, Text, View } from 'react-native';

import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacing } from '../../../theme/metrics';
import { fontFamilies } from '../../../theme/typography';
import type { MapPadding } from '../../mapView';
import mapboxLogo from './mapboxLogo/logo.png';

const PLATFORM_LOGO_HEIGHT = 30;

const LINK_URLS = {
  mapbox: 'https://www.mapbox.com/about/maps/',
  openStreetMap: 'https://www.openstreetmap.org/copyright',
  improveMap: 'https://www.mapbox.com/map-feedback/',
};
const MAPBOX_LINKS = ['mapbox', 'openStreetMap', 'improveMap'] as const;
// The routes and the road overlay come from OpenStreetMap on any base map.
const PLATFORM_MAP_LINKS = ['openStreetMap'] as const;

interface MapAttributionProps {
  hasMapboxTiles: boolean;
  padding: MapPadding;
}

export function MapAttribution({
  hasMapboxTiles,
  padding,
}: MapAttributionProps) {
  const { t } = useTranslation('attribution');
  const styles = useStyles();
  const bottom = padding.bottom + PLATFORM_LOGO_HEIGHT;
  return (
    <View style={[styles.row, { bottom }]}>
      {hasMapboxTiles && (
        <Image source={mapboxLogo} alt="Mapbox" style={styles.logo} />
      )}
      {(hasMapboxTiles ? MAPBOX_LINKS : PLATFORM_MAP_LINKS).map(name => (
        <Pressable
          key={name}
          role="link"
          hitSlop={{ top: spacing.lg, bottom: spacing.lg }}
          onPress={() => void Linking.openURL(LINK_URLS[name])}
        >
          <Text allowFontScaling={false} style={styles.link}>
            {t(name)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ mapColors }) => ({
  row: {
    position: 'absolute',
    left: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  logo: { width: 88, height: 23 },
  link: {
    fontFamily: fontFamilies.regular,
    fontSize: 10,
    color: mapColors.label,
    textShadowColor: mapColors.halo,
    textShadowRadius: 2,
  },
}));
