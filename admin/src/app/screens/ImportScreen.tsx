import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { ExportSection, ImportFileSection, ImportPreview } from '@/features/spreadsheets';
import { MissingTownBanner } from '@/features/town';

export function ImportScreen(): ReactElement {
  const [file, setFile] = useState<File | null>(null);

  return (
    <Screen title="Import, export">
      <MissingTownBanner />
      {file ? (
        <ImportPreview file={file} onClose={() => setFile(null)} />
      ) : (
        <>
          <ImportFileSection onSelect={setFile} />
          <ExportSection />
        </>
      )}
    </Screen>
  );
}
