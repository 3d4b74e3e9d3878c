import type { TownSettings } from '@lookabout/domain';
import { Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Columns } from '@/components/Columns';
import { Section } from '@/components/Section';
import { showSuccess } from '@/services/toasts';
import { LegalTextsForm } from './LegalTextsForm';
import { MapImportPanel } from './MapImportPanel';
import { OperatorForm } from './OperatorForm';
import { TownBasicsForm } from './TownBasicsForm';
import { TownMap } from './TownMap';

const FORM_PROPS = { submitLabel: 'Save', onSaved: () => showSuccess('Saved and published.') };

export function TownSections({ town }: { town: TownSettings | null }): ReactElement {
  const basicsSection = (
    <Section title="Name and region">
      {!town && (
        <Banner tone="primary">
          Name your town first. Its map and your office’s details come next.
        </Banner>
      )}
      <TownBasicsForm town={town} {...FORM_PROPS} />
    </Section>
  );
  if (!town) return basicsSection;

  return (
    <Columns>
      <Stack gap="xl">
        <Section title="Map and places from OpenStreetMap">
          <TownMap town={town} />
          <MapImportPanel town={town} />
        </Section>
        <Section title="Legal pages">
          <LegalTextsForm town={town} {...FORM_PROPS} />
        </Section>
      </Stack>
      <Stack gap="xl">
        {basicsSection}
        <Section title="Your office">
          <OperatorForm town={town} {...FORM_PROPS} />
        </Section>
      </Stack>
    </Columns>
  );
}
