import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../components/ui/ListGroup';
import { Screen } from '../components/ui/Screen';
import { ActiveVehicleCard } from '../components/vehicles/ActiveVehicleCard';
import { EditVehicleButton } from '../components/vehicles/EditVehicleButton';
import { VehicleRow } from '../components/vehicles/VehicleRow';
import {
  findUnsavedPresets,
  type VehiclePreset,
} from '../domain/vehicles/presets';
import { useActiveVehicle } from '../hooks/useActiveVehicle';
import { useVehicles } from '../hooks/useVehicles';
import type { ScreenProps } from '../navigation/types';
import { spacing } from '../theme/metrics';

export function VehiclesScreen({
  navigation,
}: ScreenProps<'Vehicles'>): ReactElement {
  const { t } = useTranslation('vehicles');
  const { vehicles, addPreset, dispatch } = useVehicles();
  const activeVehicle = useActiveVehicle();
  const otherVehicles = vehicles.filter(vehicle => !vehicle.isActive);
  const presets = findUnsavedPresets(vehicles);

  function selectVehicle(id: string): void {
    dispatch({ type: 'activated', id });
    navigation.goBack();
  }

  function selectPreset(preset: VehiclePreset): void {
    addPreset(preset);
    navigation.goBack();
  }

  return (
    <Screen
      title={t('list.title')}
      action={{
        icon: Plus,
        label: t('list.add'),
        onPress: () => navigation.navigate('VehicleForm'),
      }}
    >
      <View style={styles.savedVehicles}>
        <ActiveVehicleCard vehicle={activeVehicle} />
        {otherVehicles.length > 0 && (
          <ListGroup>
            {otherVehicles.map((vehicle, index) => (
              <VehicleRow
                key={vehicle.id}
                name={vehicle.name}
                source={vehicle.source}
                dimensions={vehicle}
                action={<EditVehicleButton vehicle={vehicle} />}
                hasSeparator={index < otherVehicles.length - 1}
                onPress={() => selectVehicle(vehicle.id)}
              />
            ))}
          </ListGroup>
        )}
      </View>
      {presets.length > 0 && (
        <ListGroup title={t('list.presets')}>
          {presets.map((preset, index) => (
            <VehicleRow
              key={preset.id}
              name={t(`preset.${preset.id}`)}
              source={preset.source}
              dimensions={preset.dimensions}
              hasSeparator={index < presets.length - 1}
              onPress={() => selectPreset(preset)}
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  savedVehicles: { gap: spacing.sm },
});
