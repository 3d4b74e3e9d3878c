import { expect, it } from 'vitest';
import { ExtractBuilder } from '../../../test/extract-builder';
import { runCli } from '../../../test/run-cli';
import { setUpDatabase } from '../../../test/scoped-fixtures';
import { writeTemporaryFiles } from '../../../test/temporary-files';

const TOWN_ARGUMENTS = ['--name', 'Testford', '--time-zone', 'Europe/Berlin', '--country', 'de'];

async function importContent(content: string, ...extraArguments: string[]) {
  const { url } = await setUpDatabase();
  const filePath = await writeTemporaryFiles({ 'town.osm': content });
  return runCli(url, ['import-osm', filePath, ...TOWN_ARGUMENTS, ...extraArguments]);
}

it('prints the place counts and the default bounds', async () => {
  const builder = new ExtractBuilder();
  builder.addNode([0, 0], { amenity: 'toilets' });

  expect(await importContent(builder.toXml(), '--skip-tiles')).toMatchObject({
    exitCode: 0,
    stdout: 'Places: 1 new, 0 changed, 0 unchanged.\n',
    stderr: expect.stringContaining('span 8.71,49.41,8.71,49.41'),
  });
});

it('fails with the name of a truncated file', async () => {
  expect(await importContent('<osm>')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('"town.osm" cannot be read'),
  });
});

it('fails with the name of an invalid option', async () => {
  expect(await importContent('<osm/>', '--bounds', '8,49')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('--bounds'),
  });
});
