import { de } from './de';
import { en } from './en';
import { fr } from './fr';

export const LANGUAGES = ['en', 'de', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const FALLBACK_LANGUAGE: Language = 'en';

export const TRANSLATIONS = {
  en: { translation: en },
  de: { translation: de },
  fr: { translation: fr },
};
