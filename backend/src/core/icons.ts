import { FALLBACK_CATEGORY_ICON, type CategoryIcon } from '@lookabout/domain';
import * as pathsByExportName from '@mdi/js';

/** Excludes digits: "mdiRotate3d" does not tell whether a hyphen precedes the digit in the icon's name. */
const EXPORT_NAME_PATTERN = /^mdi[A-Za-z]+$/;

/** Turns "mdiFoodCroissant" into "food-croissant". */
function toIconName(exportName: string): string {
  const [, ...words] = exportName.split(/(?=[A-Z])/);
  return words.join('-').toLowerCase();
}

/** The Material Community Icons that a category can have. */
export const ICONS: CategoryIcon[] = Object.entries(pathsByExportName)
  .filter(([exportName]) => EXPORT_NAME_PATTERN.test(exportName))
  .map(([exportName, path]) => ({ name: toIconName(exportName), path }));

const PATHS_BY_NAME = Object.fromEntries(ICONS.map(({ name, path }) => [name, path]));

export function isIconName(name: string): boolean {
  return Object.hasOwn(PATHS_BY_NAME, name);
}

/** Returns SVG path data for a view box of 24 by 24; for an unknown `name`, that of a map pin. */
export function getIconPath(name: string): string {
  return PATHS_BY_NAME[isIconName(name) ? name : FALLBACK_CATEGORY_ICON];
}
