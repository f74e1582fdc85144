import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { lightColors } from '../../theme/colors';
import type { IconProps } from './icon';

/** The launcher icon, which is the same in both themes. */
export function AppIcon({ size }: IconProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={23} fill={lightColors.primary} />
      <G fill="none" stroke={lightColors.onPrimary} strokeLinecap="round">
        <Path
          d="M25 22V44A32 32 0 0 0 57 76H79M55 22V39A7 7 0 0 0 62 46H79"
          strokeWidth={8}
        />
        <Path
          d="M40 20.5V43A18 18 0 0 0 58 61H80.5"
          strokeWidth={5}
          strokeOpacity={0.65}
          strokeDasharray={[9.7, 11.45]}
        />
      </G>
    </Svg>
  );
}
