import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getVerdict, type Benefit } from '../../domain/explanation/verdict';
import type { RouteOption } from '../../domain/routes/routeSelection';
import { useVehicleNoun } from '../../hooks/planning/useVehicleNoun';
import { useFormatters } from '../../hooks/useFormatters';
import { RichText } from '../ui/RichText';

interface VerdictTextProps {
  option: RouteOption;
  options: RouteOption[];
}

export function VerdictText({
  option,
  options,
}: VerdictTextProps): ReactElement {
  const { t } = useTranslation('explanation');
  const { formatDistance } = useFormatters();
  const vehicle = useVehicleNoun();
  const verdict = getVerdict(option, options);

  function describeBenefit(benefit: Benefit): string {
    return 'lengthM' in benefit
      ? t(`benefit.${benefit.kind}`, {
          vehicle,
          length: formatDistance(benefit.lengthM),
        })
      : t(`benefit.${benefit.kind}`, benefit);
  }

  return (
    <RichText variant="headline">
      {'benefit' in verdict
        ? t(`verdict.${verdict.kind}`, {
            count: verdict.extraMin,
            benefit: describeBenefit(verdict.benefit),
          })
        : t(`verdict.${verdict.kind}`, { vehicle })}
    </RichText>
  );
}
