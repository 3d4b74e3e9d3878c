import { describe, expect, it } from 'vitest';
import { runCli } from '../../../test/run-cli';
import { setUpDatabase } from '../../../test/scoped-fixtures';
import { storePlaces } from '../../../test/store-places';

describe('export-places', () => {
  it('writes only the file to standard output', async () => {
    const { url, database } = await setUpDatabase();
    await storePlaces(database, { id: 'mill' });

    const { stdout } = await runCli(url, ['export-places', '--format', 'geojson']);

    expect(JSON.parse(stdout).features).toMatchObject([{ id: 'mill' }]);
  });
});
