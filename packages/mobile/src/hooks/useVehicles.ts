import type { Dispatch } from 'react';

import type { Vehicle } from '../domain/vehicles/vehicle';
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
  dispatch: Dispatch<VehiclesAction>;
}

export function useVehicles(): VehiclesState {
  const [vehicles, dispatch] = useStoredReducer(vehiclesRecord, reduceVehicles);
  const activeVehicle = vehicles.find(vehicle => vehicle.isActive) ?? null;
  return { vehicles, activeVehicle, dispatch };
}
