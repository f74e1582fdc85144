import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { fontFamilies } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { AppText, type AppTextProps } from './AppText';

const BOLD_SPAN = /<b>(.*?)<\/b>/;

interface RichTextProps extends AppTextProps {
  /** A translation in which `<b>` and `</b>` enclose the bold spans. */
  children: string;
  boldColor?: ColorName;
}

export function RichText({
  children,
  boldColor,
  ...textProps
}: RichTextProps): ReactElement {
  const { colors } = useTheme();
  const boldStyle = [styles.bold, boldColor && { color: colors[boldColor] }];
  // split() puts the captured spans at the odd indices.
  const spans = children.split(BOLD_SPAN);
  return (
    <AppText weight="regular" {...textProps}>
      {spans.map((span, index) =>
        index % 2 === 0 ? (
          span
        ) : (
          <Text key={index} style={boldStyle}>
            {span}
          </Text>
        )
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: fontFamilies.semibold },
});
