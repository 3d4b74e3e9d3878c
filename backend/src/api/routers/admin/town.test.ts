import { beforeEach, describe, expect, it } from 'vitest';
import { setUpConsoleApi, type ConsoleApi } from '../../../../test/console-client';
import { ExtractBuilder } from '../../../../test/extract-builder';
import { storeTown } from '../../../../test/store-content';
import { storePlaces } from '../../../../test/store-places';
import { startTestServer } from '../../../../test/test-server';
import { waitUntil } from '../../../../test/wait-until';

const BASICS = { name: 'Newford', timeZone: 'Europe/Paris', countryCode: 'FR', region: null };
const LEGAL_TEXTS = { privacyPolicy: 'We do not track you.', legalNotice: '' };
const UPLOAD_PATH = '/map-import?fileName=town.osm&bounds=8.709,49.409,8.711,49.411';

let api: ConsoleApi;

beforeEach(async () => {
  api = await setUpConsoleApi({ rateLimitPerMinute: 100_000 });
});

function saveFields(path: string, fields: object, baseFields = {}) {
  return api.sendRequest('PUT', path, { fields, baseFields });
}

async function getFeedTown() {
  return (await api.app.inject('/content')).json().town;
}

it('creates the town', async () => {
  await saveFields('/town', BASICS);

  expect(await getFeedTown()).toMatchObject({ name: 'Newford', timeZone: 'Europe/Paris' });
});

it('warns of a region without known holidays', async () => {
  const response = await saveFields('/town', { ...BASICS, countryCode: 'DE', region: 'Bavvaria' });

  expect(response.json().holidayWarning).toContain('Bavvaria');
});

it('applies the holidays of a new country to generated hours', async () => {
  await storeTown(api.database);
  await storePlaces(api.database, { hoursExpression: '09:00-18:00; PH off' });

  await saveFields('/town', BASICS);
  await startTestServer({ databaseUrl: api.config.databaseUrl });

  const feedText = await waitUntil(async () => {
    const response = await api.app.inject('/content');
    return response.json().specialHours.length > 0 && response.body;
  });
  expect(feedText).toMatch(/"startDate":"\d{4}-07-14"/);
});

it('names the field that has a newer edit', async () => {
  await storeTown(api.database, { privacyPolicy: 'Second version' });

  const response = await saveFields('/town/legal-texts', LEGAL_TEXTS, {
    privacyPolicy: 'First version',
  });

  expect(response.json()).toMatchObject({ error: 'Conflict', field: 'privacyPolicy' });
});

it('links only the legal pages that have a text', async () => {
  await storeTown(api.database);

  await saveFields('/town/legal-texts', LEGAL_TEXTS);

  expect(await getFeedTown()).toMatchObject({
    privacyPolicyUrl: 'http://guide.example/privacy',
    legalNoticeUrl: null,
  });
});

it('refuses an extract before the town exists', async () => {
  const response = await api.uploadFile(UPLOAD_PATH, '<osm/>');

  expect(response.json().message).toBe('Save the name of the town first.');
});

describe('an uploaded extract', () => {
  beforeEach(() => storeTown(api.database));

  function buildExtractXml() {
    const builder = new ExtractBuilder();
    builder.addNode([10, 10], { amenity: 'cafe', name: 'Linden' });
    builder.addRectangle([0, 0], [50, 50], { highway: 'residential' });
    return builder.toXml();
  }

  async function runImportOnOtherInstance() {
    await startTestServer({ databaseUrl: api.config.databaseUrl });
    return waitUntil(async () => {
      const { status } = await api.getJson('/map-import');
      return status.state !== 'running' && status;
    });
  }

  it('is imported by any instance, within its bounds', async () => {
    await api.uploadFile(UPLOAD_PATH, buildExtractXml());

    expect(await runImportOnOtherInstance()).toMatchObject({ result: { createdCount: 1 } });
    expect((await getFeedTown()).bounds.west).toBe(8.709);
  });

  it('fails with the name of an unreadable file', async () => {
    await api.uploadFile(UPLOAD_PATH, 'not an extract');

    expect((await runImportOnOtherInstance()).message).toContain('"town.osm" cannot be read');
  });

  it('fails when its process ends with an unexpected error', async () => {
    await api.runSql('alter table places add check (false)');
    await api.uploadFile(UPLOAD_PATH, buildExtractXml());

    expect((await runImportOnOtherInstance()).message).toContain('could not complete the import');
  });

  it('is not kept after its import', async () => {
    await api.uploadFile(UPLOAD_PATH, 'not an extract');
    await runImportOnOtherInstance();

    expect(await api.runSql('select content from map_imports')).toMatchObject([{ content: null }]);
  });

  it('is refused while another import runs', async () => {
    await api.uploadFile(UPLOAD_PATH, buildExtractXml());

    expect((await api.uploadFile(UPLOAD_PATH, buildExtractXml())).statusCode).toBe(409);
  });

  it('blocks a change of the basics that its import would overwrite', async () => {
    await api.uploadFile(UPLOAD_PATH, buildExtractXml());

    expect((await saveFields('/town', BASICS)).statusCode).toBe(409);
  });

  it('is reported as interrupted without a heartbeat', async () => {
    await api.uploadFile(UPLOAD_PATH, buildExtractXml());
    await api.runSql("update map_imports set updated_at = 'epoch'");

    expect((await api.getJson('/map-import')).status.message).toContain('interrupted');
  });

  it.each(['../town.osm', '..'])('is refused with the file name %s', async (fileName) => {
    const response = await api.uploadFile(`/map-import?fileName=${fileName}`, buildExtractXml());

    expect(response.json().field).toBe('fileName');
  });
});
