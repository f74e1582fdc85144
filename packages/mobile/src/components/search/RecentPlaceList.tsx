import History from 'lucide-react-native/icons/history';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Place } from '../../domain/place';
import { sizes, spacing } from '../../theme/metrics';
import { IconDisc } from '../ui/IconDisc';
import { ListRow } from '../ui/ListRow';
import { RoundButton } from '../ui/RoundButton';
import { SectionLabel } from '../ui/SectionLabel';
import { PlaceDistance } from './PlaceDistance';

interface RecentPlaceListProps {
  places: Place[];
  onSelect: (place: Place) => void;
  onRemove?: (place: Place) => void;
}

export function RecentPlaceList({
  places,
  onSelect,
  onRemove,
}: RecentPlaceListProps): ReactElement {
  const { t } = useTranslation('planning');
  return (
    <View style={styles.list}>
      <SectionLabel>{t('recent.title')}</SectionLabel>
      {places.map((place, index) => (
        <View key={place.id} style={styles.row}>
          <ListRow
            title={place.label}
            subtitle={place.town ?? t(`placeKind.${place.kind}`)}
            leading={<IconDisc icon={History} />}
            trailing={
              <View style={onRemove && styles.removableDistance}>
                <PlaceDistance place={place} />
              </View>
            }
            hasSeparator={index < places.length - 1}
            isInset={false}
            onPress={() => onSelect(place)}
          />
          {onRemove && (
            <RoundButton
              icon={X}
              iconSize={sizes.icon.small}
              label={t('recent.remove', { place: place.label })}
              variant="plain"
              color="textSecondary"
              style={styles.remove}
              onPress={() => onRemove(place)}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.sm },
  row: { justifyContent: 'center' },
  removableDistance: { paddingRight: sizes.touchTarget - spacing.sm },
  // A sibling of the row: a screen reader cannot reach a button inside another.
  remove: { position: 'absolute', right: 0, alignItems: 'flex-end' },
});
