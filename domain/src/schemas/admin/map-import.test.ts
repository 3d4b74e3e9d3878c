import { expect, it } from 'vitest';
import { boundsTextSchema } from './map-import';

it('parses bounds with spaces and negative degrees', () => {
  expect(boundsTextSchema.parse('-3.3, 55.9, -3.1, 56')).toEqual({
    west: -3.3,
    south: 55.9,
    east: -3.1,
    north: 56,
  });
});

it.each(['8,49,9', '8,,9,50', '9,49,8,50', '8,49,9,91', '8,6,49,3,8,7,49,4'])(
  'rejects the bounds %s',
  (text) => {
    expect(boundsTextSchema.safeParse(text).success).toBe(false);
  },
);
