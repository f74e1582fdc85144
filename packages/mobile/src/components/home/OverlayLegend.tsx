import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { OverlayStatus } from '../../hooks/planning/useRoadOverlay';
import { LARGE_FONT_SCALE } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { MapPill } from '../map/MapPill';
import { OVERLAY_STROKES, type OverlayBand } from '../map/overlayLines';
import { AppText } from '../ui/AppText';

const BANDS = Object.keys(OVERLAY_STROKES) as OverlayBand[];

/** Explains the road colours or, when there are none, why. */
export function OverlayLegend({
  status,
}: {
  status: OverlayStatus;
}): ReactElement {
  const { t } = useTranslation(['planning', 'common']);
  if (status !== 'shown') {
    return (
      <MapPill>
        <AppText variant="badge" color="textSecondary">
          {t(`overlay.${status}`)}
        </AppText>
      </MapPill>
    );
  }
  return (
    <MapPill role="group" aria-label={t('legend.label')} style={styles.legend}>
      {BANDS.map(band => (
        <View key={band} style={styles.entry}>
          <LineSample band={band} />
          <AppText variant="badge" maxFontSizeMultiplier={LARGE_FONT_SCALE}>
            {band === 'blocked' || band === 'unknown'
              ? t(`legend.${band}`)
              : t(`common:band.${band}`)}
          </AppText>
        </View>
      ))}
    </MapPill>
  );
}

function LineSample({ band }: { band: OverlayBand }): ReactElement {
  const { mapColors } = useTheme();
  const { width, dashPattern } = OVERLAY_STROKES[band];
  return (
    <Svg width={15} height={6}>
      <Line
        x1={2}
        y1={3}
        x2={13}
        y2={3}
        stroke={mapColors[band].line}
        strokeWidth={width}
        strokeDasharray={dashPattern}
        strokeLinecap={dashPattern?.[0] ? 'butt' : 'round'}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  legend: { flexWrap: 'wrap', columnGap: 7, rowGap: 2, paddingHorizontal: 10 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
