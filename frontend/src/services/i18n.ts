import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { FALLBACK_LANGUAGE, TRANSLATIONS } from '@/locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof TRANSLATIONS)['en'];
  }
}

/** Completes synchronously, because the translations are bundled. */
export function initializeI18n(): void {
  void i18next.use(initReactI18next).init({
    lng: FALLBACK_LANGUAGE,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: TRANSLATIONS,
    // React Native renders values as text, so HTML escaping would only garble them.
    interpolation: { escapeValue: false },
  });
}
