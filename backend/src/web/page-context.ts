import type { Catalog } from '@lookabout/domain';
import { createContext, useContext } from 'react';
import type { TownRecord } from '../services/town-settings';
import type { WebContent } from '../services/web-content';
import { DEFAULT_LANGUAGE, MESSAGES, type Language, type Messages } from './messages';

/** The content in the language and at the time of one request. */
export interface Guide extends Pick<WebContent, 'tileUrlTemplates' | 'deletedPlaceIds'> {
  town: TownRecord;
  catalog: Catalog;
  localDateTime: string;
  publicBaseUrl: string;
}

export const LanguageContext = createContext<Language>(DEFAULT_LANGUAGE);
/** Null before a town exists, and on the page of a failed request. */
export const GuideContext = createContext<Guide | null>(null);

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function useMessages(): Messages {
  return MESSAGES[useLanguage()];
}

export function useGuide(): Guide {
  const guide = useContext(GuideContext);
  if (!guide) throw new Error('useGuide requires a GuideContext value.');
  return guide;
}
