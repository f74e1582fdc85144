import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

const BOX_WIDTH = 92;
const BOX_HEIGHT = 102;

interface VehicleFrontProps {
  x: number;
  y: number;
  width: number;
  height: number;
  color: string;
}

/** A front view for use inside an `Svg`. Mirrors, roof and tyres touch its box. */
export function VehicleFront({
  x,
  y,
  width,
  height,
  color,
}: VehicleFrontProps): ReactElement {
  return (
    <G
      fill={color}
      strokeLinecap="round"
      strokeLinejoin="round"
      transform={`translate(${x} ${y}) scale(${width / BOX_WIDTH} ${height / BOX_HEIGHT})`}
    >
      <Path
        d="M12 92Q8 92 8 87V56Q8 51 9 46L13 12Q14 1 26 1H66Q78 1 79 12L83 46Q84 51 84 56V87Q84 92 80 92Z"
        fillOpacity={0.16}
        stroke={color}
        strokeWidth={1.8}
      />
      <Path
        d="M21 19H71Q74.5 19 75 22.5L77.5 44Q77.8 47 74.5 47H17.5Q14.2 47 14.5 44L17 22.5Q17.5 19 21 19Z"
        fillOpacity={0.85}
      />
      <Rect y={35} width={6} height={14} rx={2.5} />
      <Rect x={86} y={35} width={6} height={14} rx={2.5} />
      <Path d="M4 45h5v3H4zM83 45h5v3h-5zM11 92H24v7q0 3-3 3H14q-3 0-3-3zM68 92H81v7q0 3-3 3H71q-3 0-3-3zM13 59l11 2.5q2 .5 2.3 2.5l.4 3H16q-3 0-3-3zM79 59l-11 2.5q-2 .5-2.3 2.5l-.4 3H76q3 0 3-3z" />
      <Path
        d="M32 63H60M33 67.5H59M34 72H58M9 78H83M37 82.5H55V87.5H37ZM22 51l4 6M70 51l-4 6M26 10H66"
        fill="none"
        stroke={color}
        strokeOpacity={0.55}
        strokeWidth={1.4}
      />
    </G>
  );
}
