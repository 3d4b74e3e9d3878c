import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiClose } from '@mdi/js';
import type { ReactElement } from 'react';
import { ActionBar } from '@/components/ActionBar';
import { IconButton } from '@/components/IconButton';
import { formatCount, formatNumber } from '@/services/format';
import { showError } from '@/services/toasts';
import { usePlaceActions } from '../hooks/use-place-actions';
import { useTableQuery } from '../hooks/use-table-query';
import { fetchPlaceIds } from '../services/place-table.api';
import type { SelectionProps } from '../types';
import { MoveDialog } from './MoveDialog';

export function SelectionBar({
  selectedIds,
  totalCount,
  onSelectionChange,
}: SelectionProps & { totalCount: number }): ReactElement {
  const [query] = useTableQuery();
  const [isMoving, moveDialog] = useDisclosure();
  const clearSelection = (): void => onSelectionChange([]);
  const selectAllPages = (): void => void fetchPlaceIds(query).then(onSelectionChange, showError);
  const { isPending, ...actions } = usePlaceActions(selectedIds, clearSelection);

  return (
    <ActionBar
      message={isPending ? 'Saving…' : `${formatCount(selectedIds.length, 'place')} selected`}
    >
      {selectedIds.length < totalCount && (
        <Button variant="subtle" disabled={isPending} onClick={selectAllPages}>
          Select all {formatNumber(totalCount)}
        </Button>
      )}
      <Button variant="default" disabled={isPending} onClick={moveDialog.open}>
        Change category
      </Button>
      {query.status === 'review' && (
        <Button variant="outline" disabled={isPending} onClick={actions.keepPlaces}>
          Keep
        </Button>
      )}
      {query.status === 'deleted' ? (
        <Button variant="outline" disabled={isPending} onClick={actions.restorePlaces}>
          Restore
        </Button>
      ) : (
        <Button variant="outline" color="error" disabled={isPending} onClick={actions.deletePlaces}>
          Delete
        </Button>
      )}
      <IconButton icon={mdiClose} label="Clear the selection" onClick={clearSelection} />
      <MoveDialog
        isOpen={isMoving}
        placeCount={selectedIds.length}
        onMove={actions.movePlaces}
        onClose={moveDialog.close}
      />
    </ActionBar>
  );
}
