import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EndpointName, TripEndpoint } from '../../domain/tripEndpoints';
import { useEndpointLabel } from '../../hooks/planning/useEndpointLabel';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { fontFamilies, typography } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Touchable, type TouchableProps } from '../ui/Touchable';

/** The longest query that the geocoder accepts. */
const MAX_QUERY_LENGTH = 200;

export interface SearchInputProps {
  leading: ReactNode;
  label: string;
  placeholder?: string;
  isOutlined?: boolean;
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing: () => void;
}

export function SearchInput({
  leading,
  label,
  placeholder = label,
  isOutlined = false,
  ...inputProps
}: SearchInputProps): ReactElement {
  const { t } = useTranslation('planning');
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.field, isOutlined && styles.outlined]}>
      {leading}
      <BottomSheetTextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        submitBehavior="submit"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <Touchable
          aria-label={t('search.clear')}
          style={styles.clear}
          onPress={() => inputProps.onChangeText('')}
        >
          <View style={styles.clearDisc}>
            <X size={12} strokeWidth={3.5} color={colors.surface} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

interface FieldButtonProps extends TouchableProps {
  leading: ReactNode;
  text: string;
  isFilled?: boolean;
}

/** Looks like a `SearchInput` and leads to one. */
export function FieldButton({
  leading,
  text,
  isFilled = false,
  ...touchableProps
}: FieldButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={styles.field} {...touchableProps}>
      {leading}
      <AppText
        variant="headline"
        weight="regular"
        color={isFilled ? 'textPrimary' : 'textSecondary'}
        numberOfLines={1}
        style={styles.text}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

export function EndpointPrefix({ name }: { name: EndpointName }): ReactElement {
  const { t } = useTranslation('planning');
  return (
    <AppText
      variant="paragraph"
      color="textSecondary"
      style={useStyles().prefix}
    >
      {t(`endpoint.${name}.label`)}
    </AppText>
  );
}

interface EndpointButtonProps {
  name: EndpointName;
  endpoint?: TripEndpoint;
  onPress: () => void;
}

export function EndpointButton({
  name,
  endpoint,
  onPress,
}: EndpointButtonProps): ReactElement {
  const { text, description } = useEndpointLabel(name, endpoint);
  return (
    <FieldButton
      aria-label={description}
      leading={<EndpointPrefix name={name} />}
      text={text}
      isFilled={endpoint !== undefined}
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    minHeight: sizes.searchBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.md,
    borderWidth: 2,
    borderColor: colors.fill,
    borderRadius: radii.searchBar,
    backgroundColor: colors.fill,
  },
  outlined: {
    borderColor: colors.primaryText,
    backgroundColor: colors.surface,
  },
  prefix: { minWidth: 40 },
  text: { flex: 1, paddingRight: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.textPrimary,
    fontFamily: fontFamilies.regular,
    fontSize: typography.headline.fontSize,
  },
  clear: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  clearDisc: {
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.textSecondary,
  },
}));
