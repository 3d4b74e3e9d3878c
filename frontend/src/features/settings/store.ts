import { THEME_NAMES } from '@lookabout/domain';
import { z } from 'zod';
import { create } from 'zustand';
import { LANGUAGES } from '@/locales';

export const MIN_RADIUS_M = 100;
export const MAX_RADIUS_M = 3000;
const DEFAULT_RADIUS_M = 1000;

/** Each field falls back alone, so one invalid stored value does not reset the others. */
export const settingsSchema = z.object({
  radiusM: z.int().min(MIN_RADIUS_M).max(MAX_RADIUS_M).catch(DEFAULT_RADIUS_M),
  sort: z.enum(['distance', 'name']).catch('distance'),
  activeCategoryIds: z.array(z.string()).catch([]),
  favouritesOrder: z.enum(['newest', 'oldest']).catch('newest'),
  appearance: z.enum(['system', ...THEME_NAMES]).catch('system'),
  language: z.enum(['system', ...LANGUAGES]).catch('system'),
  isFollowingStreets: z.boolean().catch(false),
  isStepFree: z.boolean().catch(false),
});
export type Settings = z.infer<typeof settingsSchema>;

export const useSettings = create<Settings>()(() => settingsSchema.parse({}));

export function updateSettings(changes: Partial<Settings>): void {
  useSettings.setState(changes);
}
