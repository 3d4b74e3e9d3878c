import { describe, expect, it } from 'vitest';
import { readTownData } from '../town-data';
import { generateExtract } from './generate-extract';

describe('generateExtract', () => {
  const town = readTownData();

  it('generates the same file on every run', () => {
    expect(generateExtract(town).xml).toBe(generateExtract(town).xml);
  });

  it('names an address that no house has', () => {
    const place = { address: '999 High Street', tags: { name: 'Corner Shop' } };

    expect(() => generateExtract({ ...town, places: [place] })).toThrow(
      '"999 High Street" of "Corner Shop"',
    );
  });
});
