import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScoredSegment } from '../../domain/apiTypes';
import { getScoreBand } from '../../domain/scoreBand';
import { useSegmentText } from '../../hooks/planning/useSegmentText';
import { joinDetails } from '../../i18n/joinDetails';
import { Badge } from '../ui/Badge';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { ScoreRing } from '../ui/ScoreRing';

interface RoadRowProps extends Omit<ListRowProps, 'title'> {
  segment: ScoredSegment;
}

export function RoadRow({ segment, ...rowProps }: RoadRowProps): ReactElement {
  const { t } = useTranslation(['common', 'planning']);
  const getSegmentText = useSegmentText();
  const { name, reasons } = getSegmentText(segment);
  const { score, known, legalBlock } = segment;
  const band = getScoreBand(score, known);
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(reasons)}
      leading={<ScoreRing score={score} isGuess={!known} size="small" />}
      trailing={
        legalBlock === null ? (
          <Badge tone={band} label={t(`band.${band}`)} />
        ) : (
          <Badge tone="tight" label={t('planning:legend.blocked')} />
        )
      }
      {...rowProps}
    />
  );
}
