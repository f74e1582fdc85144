import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScoredSegment } from '../../domain/apiTypes';
import {
  findWorstRoads,
  WORST_ROAD_COUNT,
} from '../../domain/explanation/roadSections';
import type { RoadStretch } from '../../domain/routes/segmentGroups';
import { getScoreBand } from '../../domain/scoreBand';
import { useSegmentText } from '../../hooks/planning/useSegmentText';
import { joinDetails } from '../../i18n/joinDetails';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { ScoreRing } from '../ui/ScoreRing';
import { Section } from './Section';

interface WorstRoadsProps {
  segments: ScoredSegment[];
  onShowStretch: (stretch: RoadStretch) => void;
}

export function WorstRoads({
  segments,
  onShowStretch,
}: WorstRoadsProps): ReactElement {
  const { t } = useTranslation('explanation');
  const getSegmentText = useSegmentText();
  const roads = findWorstRoads(segments);
  return (
    <Section
      title={t(
        roads.length === WORST_ROAD_COUNT ? 'worst.fiveTitle' : 'worst.title'
      )}
      detail={roads.length > 0 && t('worst.hint')}
      emptyText={roads.length === 0 && t('worst.none')}
    >
      {roads.map((segment, index) => {
        const { name, reasons } = getSegmentText(segment);
        const { fromIdx, toIdx, score, known } = segment;
        return (
          <ListRow
            key={index}
            title={name}
            subtitle={joinDetails(reasons)}
            leading={<ScoreRing score={score} isGuess={!known} size="small" />}
            trailing={<BandBadge segment={segment} />}
            hasChevron
            hasSeparator={index < roads.length - 1}
            isInset={false}
            onPress={() =>
              onShowStretch({ fromIdx, toIdx, worstSegment: segment })
            }
          />
        );
      })}
    </Section>
  );
}

function BandBadge({ segment }: { segment: ScoredSegment }): ReactElement {
  const { t } = useTranslation(['common', 'planning']);
  const band = getScoreBand(segment.score, segment.known);
  return segment.legalBlock === null ? (
    <Badge tone={band} label={t(`band.${band}`)} />
  ) : (
    <Badge tone="tight" label={t('planning:legend.blocked')} />
  );
}
