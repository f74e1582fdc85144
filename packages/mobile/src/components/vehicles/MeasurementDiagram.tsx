import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import type { Dimension } from '../../domain/vehicles/vehicle';
import { tones, type Tone } from '../../theme/tones';
import { fontFamilies, typography } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { VehicleFront } from './VehicleFront';

const BOX_WIDTH = 358;
const BOX_HEIGHT = 184;

const MARKS = {
  width: {
    line: 'M36 146h84M36 142v8M120 142v8',
    guides: 'M36 86v54M120 86v54',
    labelX: 78,
    labelY: 168,
  },
  height: {
    line: 'M144 38v94M140 38h8M140 132h8',
    guides: 'M108 38h30',
    labelX: 144,
    labelY: 27,
  },
  turningCircle: {
    line: 'M215 146h100M215 142v8M315 142v8',
    guides: 'M215 96v44M315 96v44',
    labelX: 265,
    labelY: 168,
  },
};

interface MeasurementDiagramProps {
  invalidDimensions: Dimension[];
}

interface DimensionMarkProps {
  mark: keyof typeof MARKS;
  label: string;
  tone: Tone;
}

/** Shows what to measure, with each invalid dimension in the error colour. */
export function MeasurementDiagram({
  invalidDimensions,
}: MeasurementDiagramProps): ReactElement {
  const { t } = useTranslation('vehicles');
  const { colors } = useTheme();
  const getTone = (dimension: Dimension): Tone =>
    invalidDimensions.includes(dimension) ? 'tight' : 'primary';

  return (
    <View accessible role="img" aria-label={t('form.diagram')}>
      <Svg
        width="100%"
        height={BOX_HEIGHT}
        viewBox={`0 0 ${BOX_WIDTH} ${BOX_HEIGHT}`}
      >
        <Path d="M20 132h155" stroke={colors.border} />
        <VehicleFront
          shape="van"
          x={36}
          y={38}
          width={84}
          height={94}
          color={colors.vehicle}
        />
        <TurningCircle tone={getTone('turningCircleM')} />
        <DimensionMark
          mark="width"
          label={t('form.mirrorToMirror')}
          tone={getTone('widthMirrorsM')}
        />
        <DimensionMark
          mark="height"
          label={t('dimension.heightM.label')}
          tone={getTone('heightM')}
        />
        <DimensionMark
          mark="turningCircle"
          label={t('dimension.turningCircleM.label')}
          tone={getTone('turningCircleM')}
        />
      </Svg>
    </View>
  );
}

function DimensionMark({
  mark,
  label,
  tone,
}: DimensionMarkProps): ReactElement {
  const color = useTheme().colors[tones[tone].text];
  const { line, guides, labelX, labelY } = MARKS[mark];
  return (
    <G strokeLinecap="round">
      <Path d={guides} stroke={color} strokeDasharray={[1.5, 3.5]} />
      <Path d={line} stroke={color} strokeWidth={1.5} />
      <Text
        x={labelX}
        y={labelY}
        fill={color}
        fontFamily={fontFamilies.semibold}
        fontSize={typography.caption.fontSize}
        textAnchor="middle"
      >
        {label}
      </Text>
    </G>
  );
}

function TurningCircle({ tone }: { tone: Tone }): ReactElement {
  const { colors } = useTheme();
  const { text, tint } = tones[tone];
  return (
    <G
      transform="translate(265 82)"
      stroke={colors[text]}
      strokeWidth={1.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle r={50} fill={colors[tint]} strokeDasharray={[3, 4.85]} />
      <Path
        d="M37 2A37 37 0 1 1-10-35.6m-6.5-2.6 6.5 2.6-4.3 5.6"
        fill="none"
      />
      <G transform="rotate(35) translate(0 -37)" stroke={colors.vehicle}>
        <Rect
          x={-19}
          y={-10}
          width={38}
          height={20}
          rx={6}
          fill={colors.border}
        />
        <Path d="M-13-3.5H3M-13 3.5H3M8-10v-2M8 10v2" strokeWidth={1.1} />
        <Path d="M7-6h4q2 6 0 12H7Z" fill={colors.vehicle} />
      </G>
    </G>
  );
}
