import { Button } from '@mantine/core';
import {
  mdiCheckAll,
  mdiDeleteEmptyOutline,
  mdiMagnifyClose,
  mdiMapMarkerPlusOutline,
} from '@mdi/js';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { StateMessage } from '@/components/StateMessage';
import { useTableQuery } from '../hooks/use-table-query';

export function EmptyTable(): ReactElement {
  const [{ status, search, categoryId, missing }, updateQuery] = useTableQuery();

  if (search || categoryId || missing) {
    return (
      <StateMessage
        icon={mdiMagnifyClose}
        title="No places match"
        text="Check the spelling, or use fewer filters."
      >
        <Button
          variant="outline"
          onClick={() => updateQuery({ search: null, categoryId: null, missing: null })}
        >
          Clear the filters
        </Button>
      </StateMessage>
    );
  }
  if (status === 'review') {
    return (
      <StateMessage
        icon={mdiCheckAll}
        title="Nothing to review"
        text="When a new map file no longer holds one of your places, it is listed here."
      />
    );
  }
  if (status === 'deleted') {
    return (
      <StateMessage
        icon={mdiDeleteEmptyOutline}
        title="No deleted places"
        text="A place that you delete stays here, so that you can restore it."
      />
    );
  }
  return (
    <StateMessage
      icon={mdiMapMarkerPlusOutline}
      title="No places yet"
      text="The quickest start is your town’s map from OpenStreetMap, which brings most places with it."
    >
      <Button component={Link} to="/town" variant="outline">
        Import the map
      </Button>
      <Button component={Link} to="/import" variant="default">
        Import a spreadsheet
      </Button>
    </StateMessage>
  );
}
