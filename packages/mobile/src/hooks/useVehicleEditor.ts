import type { Vehicle, VehicleDetails } from '../domain/vehicles/vehicle';
import { useLeaveGuard, type LeaveGuard } from './useLeaveGuard';
import { useVehicleForm, type VehicleForm } from './useVehicleForm';
import { useVehicles } from './useVehicles';

interface VehicleEditor {
  /** Undefined while a new vehicle is being added. */
  vehicle: Vehicle | undefined;
  form: VehicleForm;
  leaveGuard: LeaveGuard;
  deleteVehicle: (id: string) => void;
}

/** Saving or deleting the vehicle leaves the screen. */
export function useVehicleEditor(vehicleId: string | undefined): VehicleEditor {
  const { vehicles, addVehicle, dispatch } = useVehicles();
  const vehicle = vehicles.find(({ id }) => id === vehicleId);
  const form = useVehicleForm(vehicle, saveVehicle);
  const leaveGuard = useLeaveGuard(form.dirty);

  function saveVehicle(details: VehicleDetails): void {
    if (vehicle) {
      dispatch({ type: 'edited', id: vehicle.id, details });
    } else {
      addVehicle(details, 'custom');
    }
    leaveGuard.leaveUnguarded();
  }

  function deleteVehicle(id: string): void {
    dispatch({ type: 'deleted', id });
    leaveGuard.leaveUnguarded();
  }

  return { vehicle, form, leaveGuard, deleteVehicle };
}
