import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';

interface SectionProps extends PropsWithChildren {
  title: string;
  detail: string | false;
  /** Shown when the section has nothing to list. */
  emptyText?: string | false;
}

export function Section({
  title,
  detail,
  emptyText,
  children,
}: SectionProps): ReactElement {
  return (
    <View role="region" aria-label={title}>
      <View style={styles.heading}>
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {detail}
        </AppText>
      </View>
      {emptyText ? (
        <AppText variant="paragraph" color="textSecondary">
          {emptyText}
        </AppText>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: spacing.xxs,
  },
});
