import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, sizes, spacing } from '../../theme/metrics';
import { tones, type Tone } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import type { IconComponent } from './icon';
import { RichText } from './RichText';

interface NoticeProps extends ViewProps {
  tone: Tone;
  icon: IconComponent;
  title?: string;
  /** May hold `<b>` spans. Without a title, they take the colour of `tone`. */
  text: string;
}

export function Notice({
  tone,
  icon: Icon,
  title,
  text,
  style,
  ...viewProps
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { text: accent, tint } = tones[tone];
  const hasTitle = title !== undefined;

  return (
    <View
      accessible
      style={[
        styles.notice,
        hasTitle && styles.titled,
        { backgroundColor: colors[tint] },
        style,
      ]}
      {...viewProps}
    >
      <Icon
        size={hasTitle ? sizes.icon.medium : sizes.icon.small}
        color={colors[accent]}
      />
      <View style={styles.text}>
        {hasTitle && (
          <AppText variant="label" color={accent}>
            {title}
          </AppText>
        )}
        <RichText variant="footnote" boldColor={hasTitle ? undefined : accent}>
          {text}
        </RichText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderRadius: radii.notice,
  },
  titled: { paddingVertical: spacing.md },
  text: { flex: 1 },
});
