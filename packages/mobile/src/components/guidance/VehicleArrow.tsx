import type { ReactElement } from 'react';
import Svg, { Ellipse, Path } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme';

/** Points up and is flattened, to suit a pitched, heading-up camera. */
export function VehicleArrow({ isStale }: { isStale: boolean }): ReactElement {
  const { colors, mapColors } = useTheme();
  return (
    <Svg width={80} height={68}>
      {!isStale && (
        <Ellipse
          cx={40}
          cy={34}
          rx={40}
          ry={34}
          fill={mapColors.locationHalo}
        />
      )}
      <Ellipse
        cx={40}
        cy={34}
        rx={24}
        ry={21}
        fill={isStale ? colors.scoreUnknown : colors.primary}
        stroke={colors.onPrimary}
        strokeWidth={4}
      />
      <Path
        d="M40 21.5 50 44l-10-5-10 5Z"
        fill={colors.onPrimary}
        stroke={colors.onPrimary}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
