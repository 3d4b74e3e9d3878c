import { de } from './de';
import { en } from './en';
import { fr } from './fr';

export type { Messages } from './en';

/** A client that accepts any language gets the first. */
export const MESSAGES = { en, de, fr };
export type Language = keyof typeof MESSAGES;
export const DEFAULT_LANGUAGE: Language = 'en';
