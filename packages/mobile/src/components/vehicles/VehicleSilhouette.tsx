import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { VehicleDimensions } from '../../domain/apiTypes';
import { getBodyType } from '../../domain/vehicles/presets';
import { useTheme } from '../../theme/useTheme';
import { SILHOUETTES } from './silhouettes';

const BOX_WIDTH = 160;
const BOX_HEIGHT = 76;
const WHEEL_BASELINE_Y = 72;

interface VehicleSilhouetteProps {
  dimensions: VehicleDimensions;
  width: number;
  isActive?: boolean;
  /** Fills `width`. Otherwise all body types share one scale. */
  isCropped?: boolean;
}

/** The side view of the body type that is closest to `dimensions`. */
export function VehicleSilhouette({
  dimensions,
  width,
  isActive = false,
  isCropped = false,
}: VehicleSilhouetteProps): ReactElement {
  const { colors } = useTheme();
  const color = isActive ? colors.primaryText : colors.vehicle;
  const { body, windows, seams, trim, wheelXs, wheelRadius, margin } =
    SILHOUETTES[getBodyType(dimensions)];
  const wheelY = WHEEL_BASELINE_Y - wheelRadius;
  const marginX = isCropped ? margin.x : 0;
  const boxWidth = BOX_WIDTH - 2 * marginX;
  const boxHeight = BOX_HEIGHT - margin.y;

  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * boxHeight) / boxWidth}
      viewBox={`${marginX} ${margin.y} ${boxWidth} ${boxHeight}`}
    >
      <G
        fill={color}
        stroke={color}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={body} fillOpacity={0.16} strokeWidth={1.8} />
        <Path d={windows} fillOpacity={0.85} stroke="none" />
        <Path d={seams} fill="none" strokeOpacity={0.5} strokeWidth={1.1} />
        <Path d={trim} fill="none" strokeWidth={2} />
        {wheelXs.map(x => (
          <G key={x}>
            <Circle
              cx={x}
              cy={wheelY}
              r={wheelRadius}
              fillOpacity={0.16}
              strokeWidth={4}
            />
            <Circle cx={x} cy={wheelY} r={1.5} stroke="none" />
          </G>
        ))}
      </G>
    </Svg>
  );
}
