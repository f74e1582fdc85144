import Ban from 'lucide-react-native/icons/ban';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import type { Restriction } from '../../domain/apiTypes';
import { isLimitedDimension } from '../../domain/routes/vehicleFit';
import { IconDisc } from '../ui/IconDisc';
import { LimitSign } from '../ui/LimitSign';
import { RoadNarrowsIcon } from '../ui/RoadNarrowsIcon';

interface RestrictionSignProps {
  restriction: Restriction;
  size?: number;
}

export function RestrictionSign({
  restriction: { kind, basis, value },
  size = 48,
}: RestrictionSignProps): ReactElement {
  // No sign stands at a gap between buildings.
  if (basis === 'measured') {
    return <IconDisc icon={RoadNarrowsIcon} tone="tight" size={size} />;
  }
  if (kind === 'length' || basis === 'unreadable' || basis === 'assumed') {
    return <IconDisc icon={TriangleAlert} tone="fair" size={size} />;
  }
  return isLimitedDimension(kind) && value !== null ? (
    <LimitSign kind={kind} value={value} size={size} />
  ) : (
    <IconDisc icon={Ban} tone="tight" size={size} />
  );
}
