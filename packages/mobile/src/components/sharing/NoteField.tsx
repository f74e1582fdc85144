import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countCodePoints } from '../../domain/codePoints';
import {
  isNoteTooLong,
  MAX_NOTE_LENGTH,
} from '../../domain/sharing/reportNote';
import { spacing } from '../../theme/metrics';
import { fontFamilies, typography } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { FieldError } from '../ui/FieldError';
import { Hint } from '../ui/Hint';
import { SectionLabel } from '../ui/SectionLabel';
import { TextField } from '../ui/TextField';

interface NoteFieldProps {
  note: string;
  onChange: (note: string) => void;
}

/** Sets no `maxLength`, which counts UTF-16 units and cuts pasted text. */
export function NoteField({ note, onChange }: NoteFieldProps): ReactElement {
  const { t } = useTranslation('sharing');
  const isTooLong = isNoteTooLong(note);
  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <SectionLabel>{t('note')}</SectionLabel>
        <AppText
          variant="footnote"
          color={isTooLong ? 'scoreTightText' : 'textSecondary'}
          isTabular
        >
          {countCodePoints(note)}/{MAX_NOTE_LENGTH}
        </AppText>
      </View>
      <TextField
        inputComponent={BottomSheetTextInput}
        label={t('note')}
        placeholder={t('notePlaceholder')}
        value={note}
        isInvalid={isTooLong}
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        style={styles.input}
        onChangeText={onChange}
      />
      {isTooLong ? (
        <FieldError message={t('noteTooLong', { max: MAX_NOTE_LENGTH })} />
      ) : (
        <Hint icon={Lock} text={t('anonymous')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginTop: spacing.xxs },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  input: {
    height: 72,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    textAlignVertical: 'top',
  },
});
