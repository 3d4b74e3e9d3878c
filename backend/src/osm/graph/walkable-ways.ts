import type { OsmTags } from '../extract';

const HIGHWAYS_OPEN_BY_DEFAULT = new Set([
  'footway',
  'path',
  'pedestrian',
  'steps',
  'corridor',
  'elevator',
  'platform',
  'track',
  'living_street',
  'residential',
  'service',
  'unclassified',
  'road',
  'tertiary',
  'tertiary_link',
  'secondary',
  'secondary_link',
  'primary',
  'primary_link',
]);
const HIGHWAYS_CLOSED_BY_DEFAULT = new Set([
  'cycleway',
  'bridleway',
  'busway',
  'trunk',
  'trunk_link',
]);
const ALLOWING_ACCESS_VALUES = new Set([
  'yes',
  'designated',
  'official',
  'permissive',
  'destination',
  'customers',
]);
const DENYING_ACCESS_VALUES = new Set(['no', 'private', 'military', 'permit', 'use_sidepath']);
const SIDEWALK_VALUES = new Set(['both', 'left', 'right', 'yes']);
const BARRIERS_CLOSED_BY_DEFAULT = new Set([
  'wall',
  'city_wall',
  'retaining_wall',
  'fence',
  'hedge',
]);
const BARRIERS_WITH_STEPS = new Set([
  'step',
  'stile',
  'turnstile',
  'full-height_turnstile',
  'kissing_gate',
]);

/** Returns null when `tags` leave the access to the default. `foot` overrides `access`. */
function getExplicitFootAccess(tags: OsmTags): boolean | null {
  for (const value of [tags.foot ?? '', tags.access ?? '']) {
    if (ALLOWING_ACCESS_VALUES.has(value)) return true;
    if (DENYING_ACCESS_VALUES.has(value)) return false;
  }
  return null;
}

/** Whether the public may walk along the way, or across the area, that has `tags`. */
export function isWalkableWay(tags: OsmTags): boolean {
  const { highway = '', sidewalk = '' } = tags;
  const isOpenHighway = HIGHWAYS_OPEN_BY_DEFAULT.has(highway);
  if (!isOpenHighway && !HIGHWAYS_CLOSED_BY_DEFAULT.has(highway)) return false;
  if (tags.sac_scale?.includes('alpine')) return false;

  const isOpenByDefault = isOpenHighway && tags.motorroad !== 'yes';
  return getExplicitFootAccess(tags) ?? (isOpenByDefault || SIDEWALK_VALUES.has(sidewalk));
}

export function isSolidBarrier(tags: OsmTags): boolean {
  return BARRIERS_CLOSED_BY_DEFAULT.has(tags.barrier ?? '');
}

/** Whether the public may walk through the way node that has `tags`. */
export function isPassableNode(tags: OsmTags): boolean {
  if (tags.barrier === undefined) return true;
  if (tags.locked === 'yes') return false;
  return getExplicitFootAccess(tags) ?? !isSolidBarrier(tags);
}

export function isStepFreeNode(tags: OsmTags): boolean {
  return !BARRIERS_WITH_STEPS.has(tags.barrier ?? '') || tags.wheelchair === 'yes';
}
