import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import type { Step } from '../../domain/apiTypes';
import type { IconProps } from '../ui/icon';

interface Glyph {
  arrow: string;
  /** The road that is not taken. */
  branch?: string;
}

const STRAIGHT = { arrow: 'M12 21V4M6.5 9.5 12 4l5.5 5.5' };
const SLIGHT = { arrow: 'M8 21v-5.3a4 4 0 0 1 1.2-2.9L17.5 4.5M10.5 4.5h7v7' };
const TURN = { arrow: 'M4 20v-7a4 4 0 0 1 4-4h12M15 4l5 5-5 5' };
const SHARP = {
  arrow: 'M5 21V7a2.5 2.5 0 0 1 4.3-1.8L19.5 15.5M19.5 8.5v7h-7',
};
const KEEP = {
  arrow: 'M11 21v-6.3a4 4 0 0 1 1.2-2.9L20 4M14 4h6v6',
  branch: 'M11 14.7a4 4 0 0 0-1.2-2.9L4 6',
};
const RAMP = {
  arrow: 'M7 21v-2.3a4 4 0 0 1 1.2-2.9L18 6M12 6h6v6',
  branch: 'M7 19V3',
};

/** Glyphs point right, and are mirrored for a maneuver to the left. */
const GLYPHS: Record<Step['maneuverType'], Glyph> = {
  depart: STRAIGHT,
  continue: STRAIGHT,
  slight_left: SLIGHT,
  slight_right: SLIGHT,
  turn_left: TURN,
  turn_right: TURN,
  sharp_left: SHARP,
  sharp_right: SHARP,
  keep_left: KEEP,
  keep_right: KEEP,
  ramp_left: RAMP,
  ramp_right: RAMP,
  u_turn: { arrow: 'M19 21V9A5.5 5.5 0 0 0 8 9v9M3.5 13.5 8 18l4.5-4.5' },
  merge: {
    arrow: 'M18 21l-4.8-4.8a4 4 0 0 1-1.2-2.9V3M7.5 7.5 12 3l4.5 4.5',
    branch: 'M6 21l6-6',
  },
  roundabout: {
    arrow: 'M10 22v-4.5a5 5 0 0 0 3.5-8.5L20 2.5M14.5 2.5H20V8',
    branch: 'M10 17.5A5 5 0 1 1 13.5 9',
  },
  arrive: { arrow: 'M6 21V4h13l-3 4.5 3 4.5H6' },
};

interface ManeuverIconProps extends IconProps {
  type: Step['maneuverType'];
}

export function ManeuverIcon({
  type,
  size,
  color,
}: ManeuverIconProps): ReactElement {
  const { arrow, branch } = GLYPHS[type];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <G
        fill="none"
        stroke={color}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
        transform={type.endsWith('left') ? 'matrix(-1 0 0 1 24 0)' : undefined}
      >
        {branch && <Path d={branch} strokeOpacity={0.35} />}
        <Path d={arrow} />
      </G>
    </Svg>
  );
}
