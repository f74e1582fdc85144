import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { IconProps } from './icon';

export function RoadNarrowsIcon({ size = 24, color }: IconProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M4 21v-5l4-6V3M20 21v-5l-4-6V3M12 21v-2.5M12 14.5V13"
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
