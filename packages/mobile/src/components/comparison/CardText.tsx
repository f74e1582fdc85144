import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { typography } from '../../theme/typography';
import { RichText } from '../ui/RichText';

const FULL_SIZE_WINDOW_WIDTH = 390;
const MIN_FONT_SIZE = 11;

/** Text in a route card. It shrinks with the card on a narrow phone. */
export function CardText({
  variant = 'caption',
  numberOfLines = 1,
  style,
  ...textProps
}: ComponentProps<typeof RichText>): ReactElement {
  const { width } = useWindowDimensions();
  const isStacked = useIsLargeText();
  const scale = isStacked ? 1 : Math.min(1, width / FULL_SIZE_WINDOW_WIDTH);
  const { fontSize = MIN_FONT_SIZE } = typography[variant];
  return (
    <RichText
      variant={variant}
      numberOfLines={isStacked ? undefined : numberOfLines}
      adjustsFontSizeToFit={!isStacked}
      style={[
        { fontSize: Math.max(MIN_FONT_SIZE, fontSize * scale), flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
