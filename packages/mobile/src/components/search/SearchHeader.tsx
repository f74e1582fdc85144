import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ENDPOINT_NAMES,
  type EndpointName,
  type TripEndpoints,
} from '../../domain/tripEndpoints';
import { useEndpointLabel } from '../../hooks/planning/useEndpointLabel';
import { sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import {
  EndpointButton,
  EndpointPrefix,
  SearchInput,
  type SearchInputProps,
} from './SearchFields';

interface SearchHeaderProps extends Pick<
  SearchInputProps,
  'value' | 'onChangeText' | 'onSubmitEditing'
> {
  endpoints: Partial<TripEndpoints>;
  activeName: EndpointName;
  showsOrigin: boolean;
  onActivate: (name: EndpointName) => void;
  onCancel: () => void;
}

export function SearchHeader({
  endpoints,
  activeName,
  showsOrigin,
  onActivate,
  onCancel,
  ...inputProps
}: SearchHeaderProps): ReactElement {
  const { t } = useTranslation(['planning', 'common']);
  const { colors } = useTheme();
  const activeLabel = useEndpointLabel(activeName, endpoints[activeName]);

  const renderField = (name: EndpointName) =>
    name === activeName ? (
      <SearchInput
        key={name}
        leading={<EndpointPrefix name={name} />}
        label={t(`endpoint.${name}.placeholder`)}
        placeholder={activeLabel.text}
        isOutlined
        {...inputProps}
      />
    ) : (
      <EndpointButton
        key={name}
        name={name}
        endpoint={endpoints[name]}
        onPress={() => onActivate(name)}
      />
    );

  return (
    <View style={styles.header}>
      <View style={styles.fields}>
        {showsOrigin ? (
          ENDPOINT_NAMES.map(renderField)
        ) : (
          <SearchInput
            leading={
              <Search size={sizes.icon.medium} color={colors.textPrimary} />
            }
            label={t('whereTo')}
            {...inputProps}
          />
        )}
      </View>
      <Touchable style={styles.cancel} onPress={onCancel}>
        <AppText variant="headline" weight="regular" color="primaryText">
          {t('common:cancel')}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.lg,
    paddingBottom: spacing.sm,
  },
  fields: { flex: 1, gap: spacing.sm },
  cancel: {
    minHeight: sizes.searchBar,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
  },
});
