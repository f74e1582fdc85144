import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AreaQuality, RouteScore } from '../../domain/apiTypes';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/joinDetails';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { EvidenceBar } from './EvidenceBar';
import { Section } from './Section';

const BAR_HEIGHTS = [7, 12, 17];
const FILLED_BAR_COUNTS = { good: 3, partial: 2, none: 0 };

export function RoadDataSection({
  score,
}: {
  score: RouteScore;
}): ReactElement {
  const { t } = useTranslation(['explanation', 'comparison']);
  const { formatDistance } = useFormatters();

  function describeArea({ lengthM, unknownLengthM }: AreaQuality): string {
    const length = formatDistance(lengthM);
    if (unknownLengthM === 0) {
      return t('data.allKnown', { length });
    }
    return unknownLengthM < lengthM
      ? t('data.partlyKnown', {
          length,
          unknownLength: formatDistance(unknownLengthM),
        })
      : t('data.noneKnown', { length });
  }

  return (
    <Section
      title={t('data.title')}
      detail={t(`comparison:confidence.${score.confidence}`)}
    >
      <EvidenceBar segments={score.segments} />
      {score.areas.map((area, index) => (
        <ListRow
          key={index}
          accessible
          title={area.name ?? t('data.outside')}
          subtitle={joinDetails([
            describeArea(area),
            !area.hasElevation && t('data.noElevation'),
          ])}
          trailing={<QualityMeter quality={area.dataQuality} />}
          hasSeparator={index < score.areas.length - 1}
          isInset={false}
        />
      ))}
    </Section>
  );
}

function QualityMeter({
  quality,
}: {
  quality: AreaQuality['dataQuality'];
}): ReactElement {
  const { t } = useTranslation('explanation');
  const styles = useStyles();
  return (
    <>
      <AppText variant="footnote" weight="semibold">
        {t(`data.quality.${quality}`)}
      </AppText>
      <View style={styles.bars}>
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={height}
            style={[
              styles.bar,
              index < FILLED_BAR_COUNTS[quality] && styles.filled,
              { height },
            ]}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 5, borderRadius: 1.5, backgroundColor: colors.border },
  filled: { backgroundColor: colors.primaryText },
}));
