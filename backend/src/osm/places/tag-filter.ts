import type { OsmTags } from '../extract';

export type TagFilter = (tags: OsmTags) => boolean;

/** OSM separates several values of one tag with semicolons. */
export function splitTagValue(value: string | undefined): string[] {
  return (value?.split(/[;\n]/) ?? []).map((part) => part.trim()).filter(Boolean);
}

function parseCondition(condition: string): TagFilter {
  if (condition.startsWith('!')) {
    const matchesCondition = parseCondition(condition.slice(1));
    return (tags) => !matchesCondition(tags);
  }
  const [key, values] = condition.split('=');
  if (!values) return (tags) => Boolean(tags[key]) && tags[key] !== 'no';

  const acceptedValues = new Set(values.split('|'));
  return (tags) =>
    key in tags && splitTagValue(tags[key]).some((value) => acceptedValues.has(value));
}

/**
 * Returns a filter that accepts tags which match any of `selectors`. A selector is a space-separated
 * list of conditions that must all hold: `key` (set, and not "no"), `key=a|b`, or either after `!`.
 */
export function createTagFilter(...selectors: string[]): TagFilter {
  const conditionLists = selectors.map((selector) => selector.split(' ').map(parseCondition));
  return (tags) =>
    conditionLists.some((conditions) =>
      conditions.every((matchesCondition) => matchesCondition(tags)),
    );
}
