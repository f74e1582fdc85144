import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import type { IconComponent } from '../ui/icon';
import { IconTile } from '../ui/IconTile';

interface NoteRowProps {
  icon: IconComponent;
  title: string;
  text: string;
}

export function NoteRow({ icon, title, text }: NoteRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.text}>
        <AppText>{title}</AppText>
        <AppText variant="footnote" color="textSecondary">
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  text: { flex: 1, gap: 2 },
});
