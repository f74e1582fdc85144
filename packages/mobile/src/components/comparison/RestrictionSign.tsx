import Ban from 'lucide-react-native/icons/ban';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import type { Restriction } from '../../domain/apiTypes';
import { isLimitedDimension } from '../../domain/routes/vehicleFit';
import { IconDisc } from '../ui/IconDisc';
import { LimitSign } from '../ui/LimitSign';

interface RestrictionSignProps {
  restriction: Restriction;
  size?: number;
}

export function RestrictionSign({
  restriction: { kind, basis, value },
  size = 48,
}: RestrictionSignProps): ReactElement {
  if (isLimitedDimension(kind) && value !== null) {
    return <LimitSign kind={kind} value={value} size={size} />;
  }
  return kind === 'length' || basis === 'unreadable' ? (
    <IconDisc icon={TriangleAlert} tone="fair" size={size} />
  ) : (
    <IconDisc icon={Ban} tone="tight" size={size} />
  );
}
