import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme';
import { ParkingIcon } from './ParkingIcon';

export const PIN_SIZE = { width: 34, height: 46 };
const DOT_CENTER_Y = 41;
export const PIN_ANCHOR = { x: 0.5, y: DOT_CENTER_Y / PIN_SIZE.height };

const KINDS = {
  destination: { icon: Flag, fill: 'textPrimary', content: 'surface' },
  parking: { icon: ParkingIcon, fill: 'primary', content: 'onPrimary' },
} as const;

export type PinKind = keyof typeof KINDS;

export function MapPin({ kind }: { kind: PinKind }): ReactElement {
  const { colors, mapColors } = useTheme();
  const { icon: Icon, fill, content } = KINDS[kind];
  return (
    <View style={PIN_SIZE}>
      <Svg {...PIN_SIZE}>
        <G fill={colors[fill]} stroke={mapColors.halo} strokeWidth={1.5}>
          <Circle cx={17} cy={DOT_CENTER_Y} r={3.75} />
          <Path d="M12 30.6a15 15 0 1 1 10 0L17 36.5Z" strokeLinejoin="round" />
        </G>
      </Svg>
      <View style={styles.icon}>
        <Icon size={16} color={colors[content]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', top: 8.5, left: 9 },
});
