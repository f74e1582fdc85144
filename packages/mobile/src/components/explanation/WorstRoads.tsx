import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScoredSegment } from '../../domain/apiTypes';
import {
  findWorstRoads,
  WORST_ROAD_COUNT,
} from '../../domain/explanation/roadSections';
import type { RoadStretch } from '../../domain/routes/segmentGroups';
import { RoadRow } from './RoadRow';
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
  const roads = findWorstRoads(segments);
  return (
    <Section
      title={t(
        roads.length === WORST_ROAD_COUNT ? 'worst.fiveTitle' : 'worst.title'
      )}
      detail={roads.length > 0 && t('worst.hint')}
      emptyText={roads.length === 0 && t('worst.none')}
    >
      {roads.map((segment, index) => (
        <RoadRow
          key={index}
          segment={segment}
          hasChevron
          hasSeparator={index < roads.length - 1}
          isInset={false}
          onPress={() => onShowStretch({ ...segment, worstSegment: segment })}
        />
      ))}
    </Section>
  );
}
