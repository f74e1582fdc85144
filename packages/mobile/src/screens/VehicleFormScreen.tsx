import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../components/ui/Button';
import { DeleteGroup } from '../components/ui/DeleteGroup';
import { DiscardDialog } from '../components/ui/DiscardDialog';
import { Hint } from '../components/ui/Hint';
import { Screen } from '../components/ui/Screen';
import { VehicleFields } from '../components/vehicles/VehicleFields';
import { canDeleteVehicle } from '../domain/vehicles/vehiclesReducer';
import { useVehicleEditor } from '../hooks/useVehicleEditor';
import { useVehicles } from '../hooks/useVehicles';
import type { ScreenProps } from '../navigation/types';
import { spacing } from '../theme/metrics';

export function VehicleFormScreen({
  route,
}: ScreenProps<'VehicleForm'>): ReactElement {
  const { t } = useTranslation('vehicles');
  const { vehicle, form, leaveGuard, deleteVehicle } = useVehicleEditor(
    route.params?.vehicleId
  );
  const canDelete = canDeleteVehicle(useVehicles().vehicles);
  const isPreset = vehicle !== undefined && vehicle.source !== 'custom';

  return (
    <Screen
      title={t(vehicle ? 'form.editTitle' : 'form.addTitle')}
      footer={
        <Button label={t('form.save')} onPress={() => form.handleSubmit()} />
      }
    >
      <VehicleFields
        form={form}
        footer={isPreset ? t('form.presetNote') : undefined}
      />
      {vehicle && canDelete && (
        <DeleteGroup
          label={t('form.delete')}
          dialogTitle={t('form.deleteTitle', { name: vehicle.name })}
          dialogText={t('form.deleteText')}
          onDelete={() => deleteVehicle(vehicle.id)}
        />
      )}
      {vehicle && !canDelete && (
        <Hint icon={Info} text={t('form.lastVehicle')} style={styles.hint} />
      )}
      <DiscardDialog
        isVisible={leaveGuard.isConfirming}
        onConfirm={leaveGuard.confirmLeave}
        onCancel={leaveGuard.cancelLeave}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg },
});
