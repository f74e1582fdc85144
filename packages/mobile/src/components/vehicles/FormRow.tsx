import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { FieldError } from '../ui/FieldError';
import { TextField, type TextFieldProps } from '../ui/TextField';

export interface FormRowProps extends TextFieldProps {
  hint?: string;
  error?: string;
  hasSeparator?: boolean;
}

export function FormRow({
  hint,
  error,
  hasSeparator = false,
  ...fieldProps
}: FormRowProps): ReactElement {
  const styles = useStyles();
  const isInline = !useIsLargeText();
  const inlineFieldStyle = fieldProps.unit
    ? styles.numberField
    : styles.textField;

  return (
    <View style={[styles.row, hasSeparator && styles.separator]}>
      <View style={[styles.content, isInline && styles.inlineContent]}>
        <View style={isInline && styles.inlineLabel}>
          <AppText>{fieldProps.label}</AppText>
          {hint !== undefined && (
            <AppText variant="footnote" color="textSecondary">
              {hint}
            </AppText>
          )}
        </View>
        <TextField
          accessibilityHint={error ?? hint}
          isInvalid={error !== undefined}
          containerStyle={isInline && inlineFieldStyle}
          {...fieldProps}
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    gap: spacing.sm,
    marginLeft: spacing.lg,
    paddingRight: spacing.lg,
    paddingVertical: spacing.md,
  },
  separator: { borderBottomWidth: 1, borderBottomColor: colors.border },
  content: { gap: spacing.sm },
  inlineContent: { flexDirection: 'row', alignItems: 'center' },
  inlineLabel: { flex: 1 },
  numberField: { width: 104 },
  textField: { width: '70%' },
}));
