import { expect, it } from 'vitest';
import { runCli } from '../../../test/run-cli';
import { setUpDatabase } from '../../../test/scoped-fixtures';
import { storePlaces } from '../../../test/store-places';
import { writeTemporaryFiles } from '../../../test/temporary-files';

it.each([
  { problem: 'a row without a place', row: 'mill.jpg,', exitCode: 0 },
  { problem: 'a missing photo', row: 'mill.jpg,mill', exitCode: 1 },
])('reports $problem with exit code $exitCode', async ({ row, exitCode }) => {
  const { url, database } = await setUpDatabase();
  await storePlaces(database, { id: 'mill' });
  const csvPath = await writeTemporaryFiles({ 'photos.csv': `file,place_id\n${row}` });

  expect(await runCli(url, ['import-images', csvPath])).toMatchObject({
    exitCode,
    stderr: expect.stringContaining('Row 2: "mill.jpg"'),
  });
});
