import type { TFunction } from 'i18next';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';

import type { HazardSection } from '../../domain/guidance/hazardSections';
import { roundDistanceM } from '../../domain/guidance/roundDistance';
import { roundWidthDownM } from '../../domain/roundWidth';
import { useActiveVehicle } from '../../hooks/useActiveVehicle';
import { useFormatters } from '../../hooks/useFormatters';
import type { Formatters } from '../../i18n/formatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { motion, radii, sizes } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { IconDisc } from '../ui/IconDisc';
import { RoadNarrowsIcon } from '../ui/RoadNarrowsIcon';
import { MAX_GUIDANCE_FONT_SCALE } from './Banner';

const MIN_SPARE_WIDTH_M = 0.1;

const ICONS = {
  narrow: RoadNarrowsIcon,
  hairpin: Undo2,
  tight_bend: CornerUpRight,
  steep: TriangleRight,
};

const SLIDE_IN: CSSAnimationProperties = {
  animationName: { from: { opacity: 0, transform: [{ translateY: -24 }] } },
  animationDuration: motion.warningMs,
};

const FADE_IN: CSSAnimationProperties = {
  animationName: { from: { opacity: 0 } },
  animationDuration: motion.reducedFadeMs,
};

interface HazardWarningProps {
  section: HazardSection;
  alongM: number;
}

export function HazardWarning({
  section,
  alongM,
}: HazardWarningProps): ReactElement {
  const { t } = useTranslation('guidance');
  const formatters = useFormatters();
  const { widthMirrorsM } = useActiveVehicle();
  const { colors } = useTheme();
  const styles = useStyles();
  const animation = useReducedMotion() ? FADE_IN : SLIDE_IN;
  const distanceM = roundDistanceM(section.fromM - alongM);
  const distance = formatters.formatDistance(distanceM);
  const hazard = t(`hazard.${section.kind}`, {
    context: section.isMarginal ? 'marginal' : undefined,
  });

  return (
    <Animated.View accessible role="alert" style={[styles.warning, animation]}>
      <IconDisc
        icon={ICONS[section.kind]}
        size={sizes.touchTarget}
        color={colors.warning}
        backgroundColor={colors.onWarning}
      />
      <View style={styles.text}>
        <AppText
          variant="headline"
          weight="bold"
          color="onWarning"
          maxFontSizeMultiplier={MAX_GUIDANCE_FONT_SCALE}
        >
          {distanceM > 0 ? t('warning.ahead', { hazard, distance }) : hazard}
        </AppText>
        <AppText
          variant="paragraph"
          color="onWarning"
          maxFontSizeMultiplier={MAX_GUIDANCE_FONT_SCALE}
        >
          {formatDetail(section, widthMirrorsM, t, formatters)}
        </AppText>
      </View>
    </Animated.View>
  );
}

function formatDetail(
  section: HazardSection,
  vehicleWidthM: number,
  t: TFunction<'guidance'>,
  { formatMetres, formatDistance }: Formatters
): string {
  const { kind, widthM, gradientPercent, hazardCount, fromM, toM } = section;
  if (kind === 'narrow' && widthM !== null) {
    const statedWidthM = roundWidthDownM(widthM);
    const width = formatMetres(statedWidthM);
    const spareM = roundWidthDownM(statedWidthM - vehicleWidthM);
    return spareM < MIN_SPARE_WIDTH_M
      ? t('warning.noSpare', { width })
      : t('warning.width', { width, spare: formatMetres(spareM) });
  }
  if (kind === 'steep' && gradientPercent !== null) {
    return t('warning.gradient', { percent: gradientPercent });
  }
  const isBend = kind === 'hairpin' || kind === 'tight_bend';
  if (isBend && section.isMarginal) {
    return t('warning.reverse');
  }
  const distance = formatDistance(roundDistanceM(toM - fromM));
  return isBend && hazardCount > 1
    ? t('warning.bends', { distance })
    : t('warning.slowDown');
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  warning: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    borderRadius: radii.tripHeader,
    backgroundColor: colors.warning,
    ...shadows.floating,
  },
  text: { flex: 1 },
}));
