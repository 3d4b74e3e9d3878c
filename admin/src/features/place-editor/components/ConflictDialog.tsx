import type { PlaceInput } from '@lookabout/domain';
import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { useCategories } from '@/features/categories';
import {
  listDifferences,
  type PlaceDifference,
  type PlaceVersions,
} from '../services/place-differences';
import { DifferenceChoice, type VersionChoice } from './DifferenceChoice';

interface ConflictDialogProps {
  versions: PlaceVersions;
  onResolve: (mergedFields: PlaceInput) => void;
  onClose: () => void;
}

export function ConflictDialog({
  versions,
  onResolve,
  onClose,
}: ConflictDialogProps): ReactElement {
  const categoriesById = useCategories().data;
  const [choicesByLabel, setChoicesByLabel] = useState<Partial<Record<string, VersionChoice>>>({});
  const differences = listDifferences(versions, (id) => categoriesById?.get(id)?.name ?? id);

  const getChoice = ({ label, isChangedLocally }: PlaceDifference): VersionChoice =>
    choicesByLabel[label] ?? (isChangedLocally ? 'local' : 'remote');
  const mergeVersions = (): PlaceInput =>
    differences
      .filter((difference) => getChoice(difference) === 'remote')
      .reduce((fields, { remoteFields }) => ({ ...fields, ...remoteFields }), versions.local);

  return (
    <Modal opened onClose={onClose} size="xl" title="Someone else changed this place">
      <Stack gap="lg">
        <Text>
          Your changes are not saved yet. Choose what to keep where the place has changed; your
          other changes stay as you made them.
        </Text>
        {differences.map((difference) => (
          <DifferenceChoice
            key={difference.label}
            difference={difference}
            choice={getChoice(difference)}
            onChange={(choice) =>
              setChoicesByLabel({ ...choicesByLabel, [difference.label]: choice })
            }
          />
        ))}
        <Group justify="end" mt="sm">
          <Button variant="default" onClick={onClose}>
            Back to editing
          </Button>
          <Button onClick={() => onResolve(mergeVersions())}>Save these choices</Button>
        </Group>
      </Stack>
    </Modal>
  );
}
