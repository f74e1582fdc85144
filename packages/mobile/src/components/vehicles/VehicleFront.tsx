import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

const BOX_WIDTH = 92;
const BOX_HEIGHT = 102;

const PATHS = {
  van: {
    body: 'M12 92Q8 92 8 87V56Q8 51 9 46L13 12Q14 1 26 1H66Q78 1 79 12L83 46Q84 51 84 56V87Q84 92 80 92Z',
    windscreen:
      'M21 19H71Q74.5 19 75 22.5L77.5 44Q77.8 47 74.5 47H17.5Q14.2 47 14.5 44L17 22.5Q17.5 19 21 19Z',
    solidParts:
      'M0 38a3 3 0 0 1 6 0v8a3 3 0 0 1-6 0zM86 38a3 3 0 0 1 6 0v8a3 3 0 0 1-6 0zM4 45h5v3H4zM83 45h5v3h-5zM11 92H24v7q0 3-3 3H14q-3 0-3-3zM68 92H81v7q0 3-3 3H71q-3 0-3-3zM13 59l11 2.5q2 .5 2.3 2.5l.4 3H16q-3 0-3-3zM79 59l-11 2.5q-2 .5-2.3 2.5l-.4 3H76q3 0 3-3z',
    trim: 'M32 63H60M33 67.5H59M34 72H58M9 78H83M37 82.5H55V87.5H37ZM22 51l4 6M70 51l-4 6M26 10H66',
  },
  car: {
    body: 'M10 88Q6 88 6 83V53Q6 45 11 39L18 10Q20 1 30 1H62Q72 1 74 10L81 39Q86 45 86 53V83Q86 88 82 88Z',
    windscreen:
      'M26 9H66Q69.5 9 70.3 12.5L75.3 34Q76 37 72.5 37H19.5Q16 37 16.7 34L21.7 12.5Q22.5 9 26 9Z',
    solidParts:
      'M3 29h4q3 0 3 4l1 6H3q-3 0-3-3v-4q0-3 3-3zM89 29h-4q-3 0-3 4l-1 6h8q3 0 3-3v-4q0-3-3-3zM8 88H22v11q0 3-3 3H11q-3 0-3-3zM70 88H84v11q0 3-3 3H73q-3 0-3-3zM11 50l14 2.5q2 .5 2.3 2.5l.4 3H14q-3 0-3-3zM81 50l-14 2.5q-2 .5-2.3 2.5l-.4 3H78q3 0 3-3z',
    trim: 'M33 54H59M34 59H58M35 64H57M7 71H85M36 76H56V82H36Z',
  },
};

interface VehicleFrontProps {
  shape: keyof typeof PATHS;
  x: number;
  y: number;
  width: number;
  height: number;
  color: string;
}

/** A front view for use inside an `Svg`. Mirrors, roof and tyres touch its box. */
export function VehicleFront({
  shape,
  x,
  y,
  width,
  height,
  color,
}: VehicleFrontProps): ReactElement {
  const paths = PATHS[shape];
  return (
    <G
      fill={color}
      strokeLinecap="round"
      strokeLinejoin="round"
      transform={`translate(${x} ${y}) scale(${width / BOX_WIDTH} ${height / BOX_HEIGHT})`}
    >
      <Path
        d={paths.body}
        fillOpacity={0.16}
        stroke={color}
        strokeWidth={1.8}
      />
      <Path d={paths.windscreen} fillOpacity={0.85} />
      <Path d={paths.solidParts} />
      <Path
        d={paths.trim}
        fill="none"
        stroke={color}
        strokeOpacity={0.55}
        strokeWidth={1.4}
      />
    </G>
  );
}
