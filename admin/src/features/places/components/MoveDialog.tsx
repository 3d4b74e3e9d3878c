import { Button, Modal } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { CategorySelect } from '@/features/categories';
import { formatCount } from '@/services/format';

interface MoveDialogProps {
  isOpen: boolean;
  placeCount: number;
  onMove: (categoryId: string) => void;
  onClose: () => void;
}

export function MoveDialog({ isOpen, placeCount, onMove, onClose }: MoveDialogProps): ReactElement {
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const confirmMove = (): void => {
    if (categoryId) onMove(categoryId);
    onClose();
  };

  return (
    <Modal opened={isOpen} onClose={onClose} title="Change category">
      <CategorySelect
        label="New category"
        placeholder="Choose or type"
        data-autofocus
        value={categoryId}
        onChange={setCategoryId}
      />
      <Button mt="xl" disabled={!categoryId} onClick={confirmMove}>
        Move {formatCount(placeCount, 'place')}
      </Button>
    </Modal>
  );
}
