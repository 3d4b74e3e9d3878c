import { FALLBACK_LANGUAGE, LANGUAGES, type Language } from '@/locales';
import type { Settings } from '../store';

function isSupportedLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export function resolveLanguage(
  setting: Settings['language'],
  systemLanguageCodes: string[],
): Language {
  if (setting !== 'system') return setting;
  return systemLanguageCodes.find(isSupportedLanguage) ?? FALLBACK_LANGUAGE;
}
