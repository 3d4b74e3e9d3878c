import { describe, expect, it } from 'vitest';
import { isPassableNode, isWalkableWay } from './walkable-ways';

describe('isWalkableWay', () => {
  it.each([
    { highway: 'footway' },
    { highway: 'primary' },
    { highway: 'service', access: 'destination' },
    { highway: 'service', access: 'private', foot: 'yes' },
    { highway: 'cycleway', foot: 'designated' },
    { highway: 'trunk', sidewalk: 'both' },
  ])('accepts %o', (tags) => {
    expect(isWalkableWay(tags)).toBe(true);
  });

  it.each([
    { building: 'yes' },
    { highway: 'motorway' },
    { highway: 'cycleway' },
    { highway: 'construction', foot: 'yes' },
    { highway: 'service', access: 'private' },
    { highway: 'residential', access: 'yes', foot: 'no' },
    { highway: 'primary', foot: 'use_sidepath' },
    { highway: 'primary', motorroad: 'yes' },
    { highway: 'path', sac_scale: 'alpine_hiking' },
  ])('rejects %o', (tags) => {
    expect(isWalkableWay(tags)).toBe(false);
  });
});

describe('isPassableNode', () => {
  it.each([{}, { barrier: 'bollard' }, { barrier: 'gate', access: 'no', foot: 'yes' }])(
    'accepts %o',
    (tags) => {
      expect(isPassableNode(tags)).toBe(true);
    },
  );

  it.each([
    { barrier: 'wall' },
    { barrier: 'gate', locked: 'yes' },
    { barrier: 'gate', foot: 'no' },
  ])('rejects %o', (tags) => {
    expect(isPassableNode(tags)).toBe(false);
  });
});
