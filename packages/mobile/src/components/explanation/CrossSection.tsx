import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { useActiveVehicle } from '../../hooks/useActiveVehicle';
import { useFormatters } from '../../hooks/useFormatters';
import { fontFamilies } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { VehicleFront } from '../vehicles/VehicleFront';

// x = 0 is the centre of the road.
const WIDTH = 156;
const HEIGHT = 146;
const GROUND_Y = 126;
const MAX_POINTS_PER_METRE = 40;
const MAX_VEHICLE_HEIGHT = 102;
const MIN_EDGE_WIDTH = 12;
const COURSE_HEIGHT = 14;
const KERB_HEIGHT = 6;
const LABEL_HALF_GAP = 22;
/** From this clearance, guidance gives no narrow-road warning either. */
const ROOMY_CLEARANCE_M = 1;
const MIN_VAN_HEIGHT_M = 1.95;

interface CrossSectionProps {
  roadWidthM: number;
  isWalled: boolean;
}

/** The road and the active vehicle, at one scale on both axes. */
export function CrossSection({
  roadWidthM,
  isWalled,
}: CrossSectionProps): ReactElement {
  const { t } = useTranslation('explanation');
  const { colors } = useTheme();
  const { formatMetres } = useFormatters();
  const { widthMirrorsM, heightM } = useActiveVehicle();
  const scale = Math.min(
    MAX_POINTS_PER_METRE,
    (WIDTH - 2 * MIN_EDGE_WIDTH) / roadWidthM,
    MAX_VEHICLE_HEIGHT / heightM
  );
  const roadX = (roadWidthM * scale) / 2;
  const mirrorX = (widthMirrorsM * scale) / 2;
  const height = heightM * scale;
  const roadLabelY = GROUND_Y - height - 14;
  const top = isWalled ? 0 : roadLabelY - 10;
  const isRoomy = roadWidthM - widthMirrorsM >= ROOMY_CLEARANCE_M;
  const labels = {
    roadWidth: formatMetres(roadWidthM),
    vehicleWidth: formatMetres(widthMirrorsM),
  };
  return (
    <View accessible role="img" aria-label={t('narrowest.diagram', labels)}>
      <Svg
        width={WIDTH}
        height={HEIGHT - top}
        viewBox={`${-WIDTH / 2} ${top} ${WIDTH} ${HEIGHT - top}`}
      >
        {[1, -1].map(side => (
          <G key={side} transform={`scale(${side} 1)`}>
            <RoadEdge x={roadX} isWall={isWalled} />
            <Rect
              x={mirrorX}
              y={GROUND_Y - height}
              width={Math.max(0, roadX - mirrorX)}
              height={height}
              fill={isRoomy ? colors.scoreGood : colors.warning}
              fillOpacity={isRoomy ? 0.18 : 0.7}
            />
          </G>
        ))}
        <VehicleFront
          shape={heightM < MIN_VAN_HEIGHT_M ? 'car' : 'van'}
          x={-mirrorX}
          y={GROUND_Y - height}
          width={2 * mirrorX}
          height={height}
          color={colors.primaryText}
        />
        <Path
          d={`M${-WIDTH / 2} ${GROUND_Y}h${WIDTH}`}
          stroke={colors.borderStrong}
          strokeWidth={1.5}
        />
        <DimensionLine
          halfWidth={roadX}
          y={roadLabelY}
          label={labels.roadWidth}
          color={colors.textPrimary}
        />
        <DimensionLine
          halfWidth={mirrorX}
          y={GROUND_Y + 13}
          label={labels.vehicleWidth}
          color={colors.primaryText}
        />
      </Svg>
    </View>
  );
}

/** A stone wall where buildings were measured, and otherwise a kerb. */
function RoadEdge({ x, isWall }: { x: number; isWall: boolean }): ReactElement {
  const { colors } = useTheme();
  const width = WIDTH / 2 - x;
  const height = isWall ? GROUND_Y : KERB_HEIGHT;
  const joints = Array.from(
    { length: GROUND_Y / COURSE_HEIGHT },
    (_, course) => {
      const y = course * COURSE_HEIGHT;
      const jointX = x + width * (course % 2 === 0 ? 0.35 : 0.7);
      return `M${x} ${y}h${width}M${jointX} ${y}v${COURSE_HEIGHT}`;
    }
  );
  return (
    <>
      <Rect
        x={x}
        y={GROUND_Y - height}
        width={width}
        height={height}
        fill={colors.border}
      />
      {isWall && (
        <Path d={joints.join('')} stroke={colors.card} strokeOpacity={0.7} />
      )}
    </>
  );
}

interface DimensionLineProps {
  halfWidth: number;
  y: number;
  label: string;
  color: string;
}

function DimensionLine({
  halfWidth,
  y,
  label,
  color,
}: DimensionLineProps): ReactElement {
  const armLength = halfWidth - LABEL_HALF_GAP;
  const arms = [1, -1].map(
    side => `M${side * halfWidth} ${y - 4.5}v9m0 -4.5h${-side * armLength}`
  );
  return (
    <>
      {armLength > 0 && (
        <Path d={arms.join('')} stroke={color} strokeWidth={1.4} />
      )}
      <Text
        y={y + 4}
        fill={color}
        fontFamily={fontFamilies.semibold}
        fontSize={12}
        textAnchor="middle"
      >
        {label}
      </Text>
    </>
  );
}
