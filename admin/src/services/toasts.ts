import { notifications } from '@mantine/notifications';

const SUCCESS_DURATION_MS = 4000;
const ERROR_DURATION_MS = 12_000;

function showToast(
  message: string,
  color: 'success' | 'warning' | 'error',
  durationMs: number,
): void {
  notifications.show({
    message,
    color,
    autoClose: durationMs,
    closeButtonProps: { 'aria-label': 'Dismiss' },
  });
}

export function showSuccess(message: string): void {
  showToast(message, 'success', SUCCESS_DURATION_MS);
}

export function showWarning(message: string): void {
  showToast(message, 'warning', ERROR_DURATION_MS);
}

export function showError(error: Error): void {
  showToast(error.message, 'error', ERROR_DURATION_MS);
}
