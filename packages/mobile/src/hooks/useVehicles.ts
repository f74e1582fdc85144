import type { Dispatch } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { VehiclePreset } from '../domain/vehicles/presets';
import type {
  Vehicle,
  VehicleDetails,
  VehicleSource,
} from '../domain/vehicles/vehicle';
import {
  reduceVehicles,
  type VehiclesAction,
} from '../domain/vehicles/vehiclesReducer';
import { vehiclesRecord } from '../services/storage/vehiclesRecord';
import { useStoredReducer } from './useStoredReducer';

interface VehiclesState {
  vehicles: Vehicle[];
  /** Null until the first vehicle is saved. */
  activeVehicle: Vehicle | null;
  addVehicle: (details: VehicleDetails, source: VehicleSource) => void;
  addPreset: (preset: VehiclePreset) => void;
  dispatch: Dispatch<VehiclesAction>;
}

export function useVehicles(): VehiclesState {
  const { t } = useTranslation('vehicles');
  const [vehicles, dispatch] = useStoredReducer(vehiclesRecord, reduceVehicles);
  const activeVehicle = vehicles.find(vehicle => vehicle.isActive) ?? null;

  function addVehicle(details: VehicleDetails, source: VehicleSource): void {
    const createdAt = new Date().toISOString();
    dispatch({
      type: 'added',
      vehicle: {
        ...details,
        id: createUuid(),
        source,
        isActive: true,
        createdAt,
      },
    });
  }

  function addPreset({ id, dimensions, source }: VehiclePreset): void {
    addVehicle({ ...dimensions, name: t(`preset.${id}`) }, source);
  }

  return { vehicles, activeVehicle, addVehicle, addPreset, dispatch };
}
