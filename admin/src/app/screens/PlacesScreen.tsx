import { Button } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { PlaceBrowser } from '@/features/places';
import { MissingTownBanner } from '@/features/town';

export function PlacesScreen(): ReactElement {
  const addButton = (
    <Button component={Link} to="/places/new" leftSection={<Icon path={mdiPlus} />}>
      Add a place
    </Button>
  );
  return (
    <Screen title="Places" actions={addButton}>
      <MissingTownBanner />
      <PlaceBrowser />
    </Screen>
  );
}
