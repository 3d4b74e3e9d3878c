import { resolve } from 'node:path';

const DEV_DIRECTORY = import.meta.dirname;
export const ROOT_DIRECTORY = resolve(DEV_DIRECTORY, '..');
/** Holds generated files, which Git ignores. */
export const OUTPUT_DIRECTORY = resolve(DEV_DIRECTORY, 'output');
export const SCREENSHOT_DIRECTORY = resolve(OUTPUT_DIRECTORY, 'screenshots');
