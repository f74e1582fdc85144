import CarFront from 'lucide-react-native/icons/car-front';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AboutGroup } from '../components/settings/AboutGroup';
import { CoverageGroup } from '../components/settings/CoverageGroup';
import { DeleteDataGroup } from '../components/settings/DeleteDataGroup';
import { PrivacyGroup } from '../components/settings/PrivacyGroup';
import { AppText } from '../components/ui/AppText';
import { IconTile } from '../components/ui/IconTile';
import { ListGroup } from '../components/ui/ListGroup';
import { ListRow } from '../components/ui/ListRow';
import { Screen } from '../components/ui/Screen';
import { useActiveVehicle } from '../hooks/useActiveVehicle';
import { useIsLargeText } from '../hooks/useIsLargeText';
import type { ScreenProps } from '../navigation/types';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'vehicles']);
  const vehicle = useActiveVehicle();
  const isLargeText = useIsLargeText();

  return (
    <Screen title={t('title')}>
      <ListGroup>
        <ListRow
          title={t('vehicles:list.title')}
          leading={<IconTile icon={CarFront} />}
          subtitle={isLargeText ? vehicle.name : undefined}
          trailing={
            !isLargeText && (
              <AppText
                variant="paragraph"
                color="textSecondary"
                numberOfLines={1}
                style={styles.vehicleName}
              >
                {vehicle.name}
              </AppText>
            )
          }
          hasChevron
          hasSeparator
          onPress={() => navigation.navigate('Vehicles')}
        />
        <ListRow
          title={t('preferences.title')}
          leading={<IconTile icon={SlidersHorizontal} />}
          hasChevron
          onPress={() => navigation.navigate('Preferences')}
        />
      </ListGroup>
      <CoverageGroup
        onAreaPress={areaName => navigation.popTo('Map', { areaName })}
      />
      <PrivacyGroup />
      <DeleteDataGroup />
      <AboutGroup />
    </Screen>
  );
}

const styles = StyleSheet.create({
  vehicleName: { maxWidth: '55%' },
});
