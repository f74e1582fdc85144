import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { typography } from '../../theme/typography';
import { AppText, type AppTextProps } from './AppText';

const FIGURE = /(\d[\d.,:]*)/;

interface MetricProps extends Omit<AppTextProps, 'children'> {
  /** A formatted quantity such as "4.1 km" or "1 h 5 min". */
  text: string;
}

/** Draws the figures of `text` large and its words small. */
export function Metric({ text, ...textProps }: MetricProps): ReactElement {
  // split() puts the captured figures at the odd indices.
  const spans = text.split(FIGURE);
  return (
    <AppText variant="metric" {...textProps}>
      {spans.map((span, index) =>
        index % 2 === 1 ? (
          span
        ) : (
          <Text key={index} style={styles.unit}>
            {span}
          </Text>
        )
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  unit: {
    fontFamily: typography.label.fontFamily,
    fontSize: typography.label.fontSize,
  },
});
