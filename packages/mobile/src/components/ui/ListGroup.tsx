import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { SectionLabel } from './SectionLabel';

interface ListGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function ListGroup({
  title,
  footer,
  children,
}: ListGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <SectionLabel style={styles.caption}>{title}</SectionLabel>
      )}
      <View style={styles.group}>{children}</View>
      {footer !== undefined && (
        <AppText
          variant="footnote"
          color="textSecondary"
          style={styles.caption}
        >
          {footer}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.lg },
  group: { borderRadius: radii.card, backgroundColor: colors.surface },
}));
