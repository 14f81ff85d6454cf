import { createPersistedStore } from '../../store/createPersistedStore';

export const useSelectedVehicleStore = createPersistedStore<{ vehicleId: string | null }>({
  name: 'selectedVehicle',
  version: 1,
  initialState: { vehicleId: null },
});

export function selectVehicle(vehicleId: string): void {
  useSelectedVehicleStore.setState({ vehicleId });
}
