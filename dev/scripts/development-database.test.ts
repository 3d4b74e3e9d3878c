import { writeContent } from '@lookabout/backend/src/services/content-transaction';
import { saveTown } from '@lookabout/backend/src/services/town-settings';
import { createTestDatabase } from '@lookabout/backend/test/test-database';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { seedSampleTown } from '../sample-town/seed-sample-town';
import { TEST_LOGIN } from '../test-login';
import { prepareDatabase } from './development-database';

vi.mock('../sample-town/seed-sample-town', () => ({ seedSampleTown: vi.fn() }));

async function createDatabaseWithTown(fields: { name: string; operatorName?: string }) {
  const { url, database, drop } = await createTestDatabase();
  onTestFinished(drop);
  const town = { timeZone: 'Europe/London', countryCode: 'GB', ...fields };
  await writeContent(database, (change) => saveTown(change, town));
  return url;
}

beforeEach(() => {
  vi.mocked(seedSampleTown).mockClear();
  vi.spyOn(console, 'log').mockReturnValue();
});

describe('prepareDatabase', () => {
  it('completes a sample town whose seeding was interrupted', async () => {
    await prepareDatabase(await createDatabaseWithTown({ name: 'Withenford' }));

    expect(seedSampleTown).toHaveBeenCalledOnce();
  });

  it('adds the test login to the sample town', async () => {
    const { loginText } = await prepareDatabase(
      await createDatabaseWithTown({ name: 'Withenford' }),
    );

    expect(loginText).toContain(TEST_LOGIN.email);
  });

  it('adds no login to an imported town', async () => {
    const { loginText } = await prepareDatabase(await createDatabaseWithTown({ name: 'Monaco' }));

    expect(loginText).toContain('nobody yet');
  });

  it.each([
    ['the complete sample town', { name: 'Withenford', operatorName: 'Town Council' }],
    ['an imported town', { name: 'Monaco' }],
  ])('does not seed a database with %s', async (_description, town) => {
    await prepareDatabase(await createDatabaseWithTown(town));

    expect(seedSampleTown).not.toHaveBeenCalled();
  });
});
