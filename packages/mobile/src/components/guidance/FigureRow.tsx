import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Metric } from '../ui/Metric';
import { Skeleton } from '../ui/Skeleton';
import { MAX_GUIDANCE_FONT_SCALE } from './Banner';

interface FigureRowProps {
  figures: { value: string; label: string }[];
  isLoading?: boolean;
}

export function FigureRow({
  figures,
  isLoading = false,
}: FigureRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {figures.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          style={[styles.figure, index > 0 && styles.separator]}
        >
          {isLoading ? (
            <Skeleton width={64} height={24} style={styles.skeleton} />
          ) : (
            <Metric
              text={value}
              isTabular
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_GUIDANCE_FONT_SCALE}
            />
          )}
          <AppText
            variant="footnote"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_GUIDANCE_FONT_SCALE}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  // A column is a third of the row, or wider for a value such as "3 h 45 min".
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '28%',
    alignItems: 'center',
    paddingHorizontal: spacing.xxs,
  },
  separator: { borderLeftWidth: 1, borderLeftColor: colors.border },
  skeleton: { marginVertical: spacing.xxs },
}));
