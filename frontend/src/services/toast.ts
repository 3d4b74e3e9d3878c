import { AccessibilityInfo, Keyboard } from 'react-native';
import { create } from 'zustand';
import { logError } from './logger';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>()(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Lets a user's action run without being awaited, and shows `failureMessage` if it rejects. */
export function reportRejection(promise: Promise<unknown>, failureMessage: string): void {
  promise.catch((error: unknown) => {
    logError(`Action with failureMessage "${failureMessage}"`, error);
    // An open keyboard would cover the toast.
    Keyboard.dismiss();
    showToast({ message: failureMessage });
  });
}
