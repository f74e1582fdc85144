import {
  haveSameDimensions,
  type Vehicle,
  type VehicleDetails,
} from './vehicle';

export type VehiclesAction =
  | { type: 'added'; vehicle: Vehicle }
  | { type: 'edited'; id: string; details: VehicleDetails }
  | { type: 'activated'; id: string }
  | { type: 'deleted'; id: string };

/** Keeps exactly one vehicle active, and never deletes the last one. */
export function reduceVehicles(
  vehicles: Vehicle[],
  action: VehiclesAction
): Vehicle[] {
  switch (action.type) {
    case 'added':
      return activateVehicle([...vehicles, action.vehicle], action.vehicle.id);
    case 'edited':
      return vehicles.map(vehicle =>
        vehicle.id === action.id
          ? editVehicle(vehicle, action.details)
          : vehicle
      );
    case 'activated':
      return ensureOneActive(activateVehicle(vehicles, action.id));
    case 'deleted':
      return canDeleteVehicle(vehicles)
        ? ensureOneActive(vehicles.filter(({ id }) => id !== action.id))
        : vehicles;
  }
}

export function canDeleteVehicle(vehicles: Vehicle[]): boolean {
  return vehicles.length > 1;
}

export function ensureOneActive(vehicles: Vehicle[]): Vehicle[] {
  const active = vehicles.find(vehicle => vehicle.isActive) ?? vehicles.at(0);
  return active ? activateVehicle(vehicles, active.id) : vehicles;
}

function activateVehicle(vehicles: Vehicle[], id: string): Vehicle[] {
  return vehicles.map(vehicle => ({ ...vehicle, isActive: vehicle.id === id }));
}

function editVehicle(vehicle: Vehicle, details: VehicleDetails): Vehicle {
  const source = haveSameDimensions(vehicle, details)
    ? vehicle.source
    : 'custom';
  return { ...vehicle, ...details, source };
}
