import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path, Text, TSpan } from 'react-native-svg';

import { useFormatters } from '../../hooks/useFormatters';
import { fontFamilies } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

const SIGNS = {
  height: {
    unit: 'm',
    textWidth: 32,
    arrowheads: 'M19.5 8.5h9L24 15ZM19.5 39.5h9L24 33Z',
  },
  width: {
    unit: 'm',
    textWidth: 26,
    arrowheads: 'M6 20v8l4.2-4ZM42 20v8l-4.2-4Z',
  },
  weight: { unit: 't', textWidth: 34, arrowheads: null },
};
const MAX_FONT_SIZE = 15;
const DIGIT_WIDTH_EM = 0.55;

interface LimitSignProps {
  kind: keyof typeof SIGNS;
  /** Metres, or tonnes for a weight. */
  value: number;
  size?: number;
}

export function LimitSign({
  kind,
  value,
  size = 48,
}: LimitSignProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { unit, textWidth, arrowheads } = SIGNS[kind];
  const figure = useFormatters().formatNumber(value);
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    textWidth / (DIGIT_WIDTH_EM * (figure.length + unit.length))
  );

  return (
    <View accessible role="img" aria-label={t(`limitSign.${kind}`, { figure })}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Circle
          cx={24}
          cy={24}
          r={21.5}
          fill={colors.signFace}
          stroke={colors.signRing}
          strokeWidth={5}
        />
        {arrowheads !== null && <Path d={arrowheads} fill={colors.signText} />}
        <Text
          x={24}
          y={24 + fontSize * 0.36}
          fill={colors.signText}
          fontFamily={fontFamilies.bold}
          fontSize={fontSize}
          textAnchor="middle"
        >
          {figure}
          <TSpan fontSize={fontSize * 0.65}>{unit}</TSpan>
        </Text>
      </Svg>
    </View>
  );
}
