import { useAskStore } from '../modules/ask/askStore';
import { usePendingPaymentStore } from '../modules/billing/pendingPaymentStore';
import { useTrialStore } from '../modules/billing/trialStore';
import { useDiagnosticsStore } from '../modules/diagnostics/diagnosticsStore';
import { useSessionChartsStore } from '../modules/diagnostics/sessionChartsStore';
import { useHelpNowStore } from '../modules/helpNow/helpNowStore';
import { useSearchLocationStore } from '../modules/postcodes/searchLocationStore';
import { useUploadQueueStore } from '../modules/uploads/uploadQueueStore';
import { useSelectedVehicleStore } from '../modules/vehicles/selectedVehicleStore';
import { useLocalAccountStore } from '../store/sessionStore';
import { usePreferencesStore } from '../store/preferencesStore';

/** Stores that belong to the signed-in account. They are reset when its data is cleared from the phone. */
const accountStores = [
  useLocalAccountStore,
  useAskStore,
  useDiagnosticsStore,
  useSessionChartsStore,
  useHelpNowStore,
  usePendingPaymentStore,
  useSearchLocationStore,
  useTrialStore,
  useUploadQueueStore,
  useSelectedVehicleStore,
];

const deviceStores = [usePreferencesStore];

export async function hydrateStores(): Promise<void> {
  await Promise.all([...deviceStores, ...accountStores].map(async (store) => store.persist.rehydrate()));
}

export function resetAccountStores(): void {
  for (const store of accountStores) store.resetState();
}
