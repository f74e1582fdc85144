import {
  useState,
  type ComponentType,
  type ReactElement,
  type Ref,
} from 'react';
import {
  TextInput,
  useWindowDimensions,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import {
  fontFamilies,
  MAX_FONT_SCALE,
  typography,
} from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';

const UNIT_WIDTH = 20;

export interface TextFieldProps extends TextInputProps {
  /** Read by screen readers. The visible label belongs to the row. */
  label: string;
  unit?: string;
  isInvalid?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  /** Inside a sheet, pass `BottomSheetTextInput`. */
  inputComponent?: ComponentType<TextInputProps>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  unit,
  isInvalid = false,
  containerStyle,
  inputComponent: Input = TextInput,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const unitWidth =
    UNIT_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  return (
    <View style={[styles.container, containerStyle]}>
      <Input
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          unit !== undefined && {
            textAlign: 'right',
            paddingRight: spacing.md + unitWidth,
          },
          isFocused && styles.focused,
          isInvalid && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {unit !== undefined && (
        <AppText
          aria-hidden
          variant="headline"
          weight="regular"
          color="textSecondary"
          style={[styles.unit, { width: unitWidth }]}
        >
          {unit}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { justifyContent: 'center' },
  input: {
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.borderStrong,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.textPrimary,
    fontFamily: fontFamilies.medium,
    fontSize: typography.headline.fontSize,
  },
  // The outline thickens the border without moving the text.
  focused: {
    borderColor: colors.primaryText,
    outlineColor: colors.primaryText,
    outlineWidth: 1,
  },
  invalid: {
    borderColor: colors.scoreTight,
    outlineColor: colors.scoreTight,
    outlineWidth: 1,
  },
  unit: { position: 'absolute', right: spacing.sm, pointerEvents: 'none' },
}));
