import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: ReactNode;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Draws a line under the row, from the text onwards. */
  hasSeparator?: boolean;
  /** Pads the row's sides, as inside a `ListGroup`. */
  isInset?: boolean;
  minHeight?: number;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  hasChevron = false,
  hasSeparator = false,
  isInset = true,
  minHeight = sizes.listRow,
  ...containerProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  const inset = isInset ? spacing.lg : 0;

  return (
    <Container style={[styles.row, { paddingLeft: inset }]} {...containerProps}>
      {leading}
      <View
        style={[
          styles.content,
          hasSeparator && styles.separator,
          { minHeight, paddingRight: inset },
        ]}
      >
        <View style={styles.text}>
          <AppText color={titleColor}>{title}</AppText>
          {subtitle !== undefined && (
            <AppText variant="footnote" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
        {hasChevron && (
          <ChevronRight size={sizes.icon.small} color={colors.borderStrong} />
        )}
      </View>
    </Container>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  separator: { borderBottomWidth: 1, borderBottomColor: colors.border },
  text: { flex: 1 },
}));
