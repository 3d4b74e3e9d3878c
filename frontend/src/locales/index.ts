import { de } from './de';
import { en } from './en';
import { fr } from './fr';

export const LANGUAGES = ['en', 'de', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const FALLBACK_LANGUAGE: Language = 'en';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
};

export const TRANSLATIONS = {
  en: { translation: en },
  de: { translation: de },
  fr: { translation: fr },
};
