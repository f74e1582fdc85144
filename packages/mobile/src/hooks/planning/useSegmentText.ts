import { useTranslation } from 'react-i18next';

import type { ScoredSegment } from '../../domain/apiTypes';
import { usePreferences } from '../usePreferences';

export type Reason = ScoredSegment['reasons'][number];

interface SegmentText {
  name: string;
  reasons: string[];
}

export function useSegmentText(): (segment: ScoredSegment) => SegmentText {
  const { t } = useTranslation(['explanation', 'comparison']);
  // Two penalties have no reason code: preferMain and a low alley probability.
  const defaultReason = usePreferences().preferences.preferMain
    ? t('reason.sideStreet')
    : t('reason.mayBeNarrow');

  function describeReason(
    reason: Reason,
    { gradientPercent, reportCount }: ScoredSegment
  ): string {
    if (reason === 'reports') {
      return t('reason.reports', { count: reportCount });
    }
    return reason === 'steep' && gradientPercent !== null
      ? t('reason.gradient', { percent: gradientPercent })
      : t(`reason.${reason}`);
  }

  return segment => {
    const reasons = segment.reasons.map(reason =>
      describeReason(reason, segment)
    );
    if (segment.legalBlock !== null) {
      reasons.unshift(t(`comparison:exceeded.${segment.legalBlock}`));
    }
    return {
      name: segment.streetName ?? t('comparison:unnamedRoad'),
      reasons: reasons.length > 0 ? reasons : [defaultReason],
    };
  };
}
