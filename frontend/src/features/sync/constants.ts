import { OFFLINE_DIRECTORY } from '@/features/content';

export const SYNC_INTERVAL_MINUTES = 360;
export const MAX_IMAGE_CACHE_BYTE_SIZE = 300_000_000;
/** Tiles and photos of more than this total wait for an unmetered connection. */
export const MAX_METERED_BYTE_COUNT = 5_000_000;
/** Downloads leave this much free, so that notes and messages can still be saved. */
export const RESERVED_BYTE_COUNT = 20_000_000;

export const PACKAGE_DIRECTORY = `${OFFLINE_DIRECTORY}/package`;
