import { buildPlace } from '@lookabout/domain/test';
import { describe, expect, it } from 'vitest';
import { runCli } from '../../../test/run-cli';
import { setUpDatabase } from '../../../test/scoped-fixtures';
import { writeTemporaryFiles } from '../../../test/temporary-files';
import { loadPlaceRecords } from '../../services/place-records';

async function runImport(csv: string, ...options: string[]) {
  const { url, database } = await setUpDatabase();
  const filePath = await writeTemporaryFiles({ 'our places.csv': csv });
  const result = await runCli(url, ['import-places', filePath, ...options]);
  return { ...result, records: await loadPlaceRecords(database) };
}

describe('import-places', () => {
  it('stores places with the given column and category', async () => {
    const result = await runImport(
      'what,lat,lon\nPage One,49.41,8.71',
      '--column',
      'name=what',
      '--category',
      'books',
    );

    expect(result).toMatchObject({
      exitCode: 0,
      records: [{ name: 'Page One', categoryId: 'books' }],
    });
  });

  it('says that the web guide needs a town', async () => {
    expect((await runImport('name,lat,lon\nMill,49.41,8.71')).stderr).toContain('no town yet');
  });

  it('stores nothing with --dry-run', async () => {
    expect(await runImport('name,lat,lon\nMill,49.41,8.71', '--dry-run')).toMatchObject({
      exitCode: 0,
      records: [],
    });
  });

  it('prints feed places with --json', async () => {
    const { stdout } = await runImport(
      'id,name,category,lat,lon\nplace-1,Town Museum,museum,49.41,8.71',
      '--json',
    );

    expect(JSON.parse(stdout).places).toEqual([buildPlace({ updatedAt: expect.any(String) })]);
  });

  it('exits with 1 when a row is rejected', async () => {
    expect(await runImport('name,lat,lon\nMill,north,8.71')).toMatchObject({
      exitCode: 1,
      stdout: expect.stringContaining('Rejected, row 2 (lat): "north" cannot be used.'),
    });
  });

  it('lists the fields for an unknown one in --column', async () => {
    expect((await runImport('', '--column', 'title=Name')).stderr).toContain(
      'Fields: id, osmId, name',
    );
  });
});
