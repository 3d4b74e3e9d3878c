import { modals } from '@mantine/modals';

interface DeletionRequest {
  title: string;
  consequence: string;
  onConfirm: () => void;
}

export function confirmDeletion({ title, consequence, onConfirm }: DeletionRequest): void {
  modals.openConfirmModal({
    title,
    children: consequence,
    labels: { confirm: 'Delete', cancel: 'Cancel' },
    confirmProps: { color: 'error' },
    groupProps: { mt: 'xl' },
    onConfirm,
  });
}
