/** Source paths start at the repository's root. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|\w+\/test)\/|\.test\.tsx?$/;
const ENTRY_SOURCE = '/frontend/index.tsx';

/** Throws if `sources`, the paths in the source map of a bundle, include development or test code. */
export function assertReleaseSources(platform: string, sources: string[]): void {
  // Without the entry, the paths have another root and the pattern would match nothing.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map lacks ${ENTRY_SOURCE}.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  }
}
