import type { TownSettings } from '@lookabout/domain';
import { Button, Stack } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { RowList } from '@/components/RowList';
import { Section } from '@/components/Section';
import {
  LegalTextsForm,
  MapImportPanel,
  MapImportReport,
  OperatorForm,
  TownBasicsForm,
  useMapImport,
} from '@/features/town';
import { SetupStep, type SetupStepDefinition } from './SetupStep';

function MapStep({
  town,
  onContinue,
}: {
  town: TownSettings;
  onContinue: () => void;
}): ReactElement {
  const mapImport = useMapImport().data;
  if (!mapImport || mapImport.status.state === 'failed') return <MapImportPanel town={town} />;

  return (
    <Stack gap="lg">
      <MapImportReport {...mapImport} />
      <Button mr="auto" onClick={onContinue}>
        Continue
      </Button>
    </Stack>
  );
}

function listSteps(
  town: TownSettings | null,
  selectStep: (index: number | null) => void,
): SetupStepDefinition[] {
  return [
    {
      title: 'Name your town',
      summary: 'Its country and time zone decide when places count as open.',
      isComplete: town !== null,
      content: (
        <TownBasicsForm town={town} submitLabel="Save and continue" onSaved={() => selectStep(1)} />
      ),
    },
    {
      title: 'Import the map and places',
      summary: 'From OpenStreetMap. You can edit every place afterwards.',
      isComplete: Boolean(town?.tileUrlTemplates),
      content: town && <MapStep town={town} onContinue={() => selectStep(2)} />,
    },
    {
      title: 'Say who runs the guide',
      summary: 'Visitors see these details in the app and on the web.',
      isComplete: Boolean(town?.operatorName),
      content: town && (
        <OperatorForm town={town} submitLabel="Save and continue" onSaved={() => selectStep(3)} />
      ),
    },
    {
      title: 'Add your legal pages',
      summary:
        'The app stores require a privacy policy. Some countries also require a legal notice.',
      isComplete: Boolean(town?.privacyPolicy),
      content: town && (
        <LegalTextsForm
          town={town}
          submitLabel="Save and finish"
          onSaved={() => selectStep(null)}
        />
      ),
    },
  ];
}

/** Leads from an empty database to a published town, and renders nothing once every step is complete. */
export function SetupChecklist({ town }: { town: TownSettings | null }): ReactElement | null {
  // Null selects the first incomplete step.
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const steps = listSteps(town, setSelectedIndex);
  const completeCount = steps.filter(({ isComplete }) => isComplete).length;
  if (completeCount === steps.length) return null;

  const openIndex = selectedIndex ?? steps.findIndex(({ isComplete }) => !isComplete);
  return (
    <Section
      title="Set up your guide"
      detail={`${completeCount} of ${steps.length} done`}
      hasPadding={false}
    >
      <RowList>
        {steps.map((step, index) => (
          <SetupStep
            key={step.title}
            {...step}
            stepNumber={index + 1}
            isOpen={index === openIndex}
            onOpen={() => setSelectedIndex(index)}
          />
        ))}
      </RowList>
    </Section>
  );
}
