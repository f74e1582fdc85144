import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { IconProps } from '../ui/icon';

/** The letter of a car park sign, without the frame that Lucide's icons have. */
export function ParkingIcon({ size = 24, color }: IconProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M8 20V5.5h5.2a4.2 4.2 0 0 1 0 8.4H8"
        fill="none"
        stroke={color}
        strokeWidth={3.2}
      />
    </Svg>
  );
}
