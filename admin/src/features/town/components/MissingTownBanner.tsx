import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { Banner } from '@/components/Banner';
import { useTown } from '../hooks/use-town';

export function MissingTownBanner(): ReactElement | null {
  if (useTown().data !== null) return null;

  const setupButton = (
    <Button component={Link} to="/" variant="default">
      Name your town
    </Button>
  );
  return (
    <Banner tone="warning" action={setupButton}>
      The web guide shows no places until your town has a name, a country and a time zone.
    </Banner>
  );
}
