import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CalloutSide, Size } from '../../domain/map/calloutLayout';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { IconComponent } from '../ui/icon';
import { RichText } from '../ui/RichText';

// Android draws a marker into a bitmap of its size, so the tail and the shadow
// must lie inside this margin.
const MARGIN = 10;
const HEIGHT = 26;
const TAIL_SIZE = 9;
const TAIL_OFFSET = MARGIN - TAIL_SIZE / 2 + 1;
const CHARACTER_WIDTH = 6.3;

const VARIANTS = {
  selected: { background: 'primary', content: 'onPrimary' },
  plain: { background: 'surface', content: 'textPrimary' },
  accent: { background: 'surface', content: 'primaryText' },
  error: { background: 'surface', content: 'scoreTightText' },
} as const;

export interface CalloutContent {
  /** May hold `<b>` spans. */
  text: string;
  variant: keyof typeof VARIANTS;
  icon?: IconComponent;
}

/** Callouts are positioned before they are laid out, so this is an estimate. */
export function estimateCalloutSize({ text, icon }: CalloutContent): Size {
  const textWidth = text.replace(/<\/?b>/g, '').length * CHARACTER_WIDTH;
  const iconWidth = icon ? sizes.icon.inline + spacing.xxs : 0;
  return {
    width: textWidth + iconWidth + 2 * (spacing.sm + MARGIN),
    height: HEIGHT + MARGIN,
  };
}

export function Callout({
  text,
  variant,
  icon: Icon,
  side,
}: CalloutContent & { side: CalloutSide }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { background, content } = VARIANTS[variant];
  const fill = { backgroundColor: colors[background] };
  return (
    <View style={styles.container}>
      <View style={[styles.bubble, fill]}>
        {Icon && <Icon size={sizes.icon.inline} color={colors[content]} />}
        <RichText
          variant="caption"
          color={content}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {text}
        </RichText>
      </View>
      <View style={[styles.tail, styles[side], fill]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  container: {
    padding: MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bubble: {
    height: HEIGHT,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: 9,
    ...shadows.marker,
  },
  tail: {
    position: 'absolute',
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    borderRadius: 1.5,
    transform: [{ rotate: '45deg' }],
  },
  left: { right: TAIL_OFFSET },
  right: { left: TAIL_OFFSET },
  top: { bottom: TAIL_OFFSET },
  bottom: { top: TAIL_OFFSET },
}));
