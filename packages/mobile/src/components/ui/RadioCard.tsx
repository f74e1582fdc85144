import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Card } from './Card';
import { Touchable } from './Touchable';

interface RadioCardProps {
  isSelected: boolean;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  contentStyle: StyleProp<ViewStyle>;
  onSelect: () => void;
}

export function RadioCard({
  isSelected,
  children,
  style,
  contentStyle,
  onSelect,
}: RadioCardProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={style}
      onPress={onSelect}
    >
      <Card isSelected={isSelected} style={[styles.card, contentStyle]}>
        {children}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
