import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme/metrics';

export const ROUTE_CARD_HEIGHT = 288;

/** Three equal columns or, with large text, a stack. */
export function CardRow({
  children,
}: {
  children: ReactElement[];
}): ReactElement {
  const { t } = useTranslation('comparison');
  const isStacked = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={t('routes')}
      style={isStacked ? styles.stack : styles.row}
    >
      {children.map(card => (
        <View key={card.key} style={!isStacked && styles.column}>
          {card}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'column', gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs, minHeight: ROUTE_CARD_HEIGHT },
  column: { flex: 1 },
});
