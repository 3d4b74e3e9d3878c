import { createFakeKeyValueStore } from '../../../../test/fakes/key-value-store';
import { useSettings } from '../store';
import versionOneSettings from './fixtures/settings-v1.json';
import { loadSettings, SETTINGS_KEY } from './settings-storage';

async function loadStoredText(text) {
  await loadSettings(createFakeKeyValueStore({ [SETTINGS_KEY]: text }));
  return useSettings.getState();
}

it('loads every setting of format version 1', async () => {
  expect(await loadStoredText(JSON.stringify(versionOneSettings))).toMatchObject(
    versionOneSettings,
  );
});

it.each(['{"radiusM":25', 'null', '[]'])(
  'uses the defaults for the corrupt text %s',
  async (text) => {
    expect(await loadStoredText(text)).toMatchObject({
      radiusM: 1000,
      sort: 'distance',
      activeCategoryIds: [],
    });
  },
);

it('keeps the valid settings beside an invalid one', async () => {
  expect(await loadStoredText('{"radiusM":99999,"sort":"name"}')).toMatchObject({
    radiusM: 1000,
    sort: 'name',
  });
});
