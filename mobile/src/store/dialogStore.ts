import type { IoniconsIconName } from '@react-native-vector-icons/ionicons';
import { create } from 'zustand';

interface DialogOptions {
  icon: IoniconsIconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface DialogRequest extends DialogOptions {
  resolve: (isConfirmed: boolean) => void;
}

export const useDialogStore = create<{ request: DialogRequest | null }>(() => ({ request: null }));

export function closeDialog(isConfirmed: boolean): void {
  useDialogStore.getState().request?.resolve(isConfirmed);
  useDialogStore.setState({ request: null });
}

/** Shows a two-button dialog and resolves to true if it is confirmed. An open Sheet covers it: close that first. */
export function confirmAction(options: DialogOptions): Promise<boolean> {
  closeDialog(false);
  return new Promise((resolve) => useDialogStore.setState({ request: { ...options, resolve } }));
}
