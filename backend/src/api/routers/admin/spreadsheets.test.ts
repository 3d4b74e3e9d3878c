import { MAX_IMPORT_BYTE_SIZE } from '@lookabout/domain';
import { beforeEach, expect, it } from 'vitest';
import { setUpConsoleApi, type ConsoleApi } from '../../../../test/console-client';

const CSV = 'Name;Lat;Lon;Phone;Extra\nOld Mill;49,41;8,71;+49 6221 1234;Still grinds flour';

let api: ConsoleApi;

beforeEach(async () => {
  api = await setUpConsoleApi();
});

it('stores nothing for a preview', async () => {
  const response = await api.uploadFile('/import/preview?fileName=places.csv', CSV);

  expect(response.json().counts.new).toBe(1);
  expect((await api.getJson('/places')).items).toEqual([]);
});

it('reads corrections of the mapping from the query string', async () => {
  const response = await api.uploadFile(
    '/import/preview?fileName=places.csv&description=Extra&phone=',
    CSV,
  );

  expect(response.json().mapping).toMatchObject({
    name: 'Name',
    description: 'Extra',
    phone: null,
  });
});

it('imports into the default category', async () => {
  await api.uploadFile('/import?fileName=places.csv&defaultCategoryId=museum', CSV);

  expect((await api.getJson('/places')).items).toMatchObject([
    { title: 'Old Mill', categoryId: 'museum' },
  ]);
});

it('refuses a file above the size limit', async () => {
  const response = await api.uploadFile(
    '/import?fileName=places.csv',
    Buffer.alloc(MAX_IMPORT_BYTE_SIZE + 1),
  );

  expect(response.statusCode).toBe(413);
});

it.each(['csv', 'geojson'])('exports %s that imports back unchanged', async (format) => {
  await api.uploadFile('/import?fileName=places.csv', CSV);
  const { rawPayload } = await api.sendRequest('GET', `/export/${format}`);

  const response = await api.uploadFile(`/import/preview?fileName=places.${format}`, rawPayload);

  expect(response.json().counts).toEqual({ new: 0, changed: 0, unchanged: 1, rejected: 0 });
});
