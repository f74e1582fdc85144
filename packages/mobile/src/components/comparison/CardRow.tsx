import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { spacing } from '../../theme/metrics';

/** The height of a route card that has no optional line. */
export function useRouteCardHeight(): number {
  return useIsShortWindow() ? 262 : 288;
}

/** Three equal columns or, with large text, a stack. */
export function CardRow({
  children,
}: {
  children: ReactElement[];
}): ReactElement {
  const { t } = useTranslation('comparison');
  const isStacked = useIsLargeText();
  const minHeight = useRouteCardHeight();
  return (
    <View
      role="radiogroup"
      aria-label={t('routes')}
      style={isStacked ? styles.stack : [styles.row, { minHeight }]}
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
  row: { flexDirection: 'row', gap: spacing.xs },
  column: { flex: 1 },
});
