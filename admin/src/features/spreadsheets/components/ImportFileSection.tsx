import { MAX_IMPORT_BYTE_SIZE, MAX_IMPORT_SIZE_MB } from '@lookabout/domain';
import { Text } from '@mantine/core';
import { mdiTableArrowUp } from '@mdi/js';
import type { ReactElement } from 'react';
import { FileDropzone } from '@/components/FileDropzone';
import { Section } from '@/components/Section';
import { showError } from '@/services/toasts';

/** The import then sends the previewed bytes, even if the file on disk has been saved again. */
async function copyToMemory(file: File): Promise<File> {
  return new File([await file.arrayBuffer()], file.name);
}

export function ImportFileSection({ onSelect }: { onSelect: (file: File) => void }): ReactElement {
  return (
    <Section title="Import places">
      <Text maw="46rem">
        Add or update many places at once, with one place a row. A new place needs a name, a
        latitude and a longitude. You see what would change before anything is saved.
      </Text>
      <FileDropzone
        icon={mdiTableArrowUp}
        label="Drop a spreadsheet here, or choose one"
        formats="Excel (.xlsx), CSV or GeoJSON"
        maxByteSize={MAX_IMPORT_BYTE_SIZE}
        maxSizeMb={MAX_IMPORT_SIZE_MB}
        onDrop={([file]) => void copyToMemory(file).then(onSelect, showError)}
      />
    </Section>
  );
}
