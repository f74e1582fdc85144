import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Vehicle } from '../../domain/vehicles/vehicle';
import { sizes } from '../../theme/metrics';
import { RoundButton } from '../ui/RoundButton';

export function EditVehicleButton({
  vehicle,
}: {
  vehicle: Vehicle;
}): ReactElement {
  const { t } = useTranslation('vehicles');
  const navigation = useNavigation();
  return (
    <RoundButton
      icon={Pencil}
      iconSize={sizes.icon.medium}
      label={t('list.edit', { name: vehicle.name })}
      variant="plain"
      color="primaryText"
      onPress={() =>
        navigation.navigate('VehicleForm', { vehicleId: vehicle.id })
      }
    />
  );
}
