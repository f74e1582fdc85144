import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteScore } from '../../domain/apiTypes';
import { getEvidenceLengthM } from '../../domain/explanation/roadWidths';
import { UNKNOWN_SEGMENT_SCORE } from '../../domain/routes/fallbackScore';
import { useFormatters } from '../../hooks/useFormatters';
import { Notice } from '../ui/Notice';

const UNCERTAIN_EVIDENCE = ['unknown', 'estimated', 'measured'] as const;

interface GuessingNoticeProps {
  score: RouteScore;
  isScorerAvailable: boolean;
}

export function GuessingNotice({
  score,
  isScorerAvailable,
}: GuessingNoticeProps): ReactNode {
  const { t } = useTranslation('explanation');
  const { formatDistance } = useFormatters();
  const sentences: string[] = isScorerAvailable
    ? UNCERTAIN_EVIDENCE.flatMap(evidence => {
        const lengthM = getEvidenceLengthM(score.segments, evidence);
        return lengthM > 0
          ? t(`guessing.${evidence}`, { length: formatDistance(lengthM) })
          : [];
      })
    : [t('guessing.unscored', { score: UNKNOWN_SEGMENT_SCORE })];
  return (
    sentences.length > 0 && (
      <Notice
        tone="fair"
        icon={CircleQuestionMark}
        title={t(
          score.confidence === 'low' ? 'guessing.lowTitle' : 'guessing.title'
        )}
        text={[...sentences, t('guessing.signs')].join(' ')}
      />
    )
  );
}
