import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

export const useConfirmationStore = create<{ confirmation: Confirmation | null }>()(() => ({
  confirmation: null,
}));

/** Asks before a destructive action. */
export function requestConfirmation(confirmation: Confirmation): void {
  // An open keyboard would cover the sheet.
  Keyboard.dismiss();
  useConfirmationStore.setState({ confirmation });
}

export function dismissConfirmation(): void {
  useConfirmationStore.setState({ confirmation: null });
}
