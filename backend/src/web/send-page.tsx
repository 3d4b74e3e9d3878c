import type { FastifyReply, FastifyRequest } from 'fastify';
import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { DEFAULT_LANGUAGE, MESSAGES, type Language } from './messages';
import { GuideContext, LanguageContext, type Guide } from './page-context';
import { StatusPage } from './pages/StatusPage';
import type { WebContext } from './web-context';

function negotiateLanguage(request: FastifyRequest): Language {
  return (request.language(Object.keys(MESSAGES)) || DEFAULT_LANGUAGE) as Language;
}

export function sendPage(reply: FastifyReply, page: ReactElement): FastifyReply {
  const language = negotiateLanguage(reply.request);
  const markup = renderToStaticMarkup(<LanguageContext value={language}>{page}</LanguageContext>);
  return reply
    .type('text/html; charset=utf-8')
    .header('Vary', 'Accept-Language')
    .send(`<!doctype html>${markup}`);
}

/** Sends the result of `selectPage` with the current content, or a notice while there is no town. */
export async function sendGuidePage(
  reply: FastifyReply,
  { config, getContent }: WebContext,
  selectPage: (guide: Guide) => ReactElement,
): Promise<FastifyReply> {
  const { town, getCatalog, tileUrlTemplates, deletedPlaceIds } = await getContent();
  // The open states change by the minute.
  reply.header('Cache-Control', 'no-cache');
  if (!town) return sendPage(reply, <StatusPage status="noContent" />);

  const guide: Guide = {
    town,
    tileUrlTemplates,
    deletedPlaceIds,
    catalog: getCatalog(negotiateLanguage(reply.request)),
    localDateTime: DateTime.local({ zone: town.timeZone }).toFormat("yyyy-MM-dd'T'HH:mm"),
    publicBaseUrl: config.publicBaseUrl,
  };
  return sendPage(reply, <GuideContext value={guide}>{selectPage(guide)}</GuideContext>);
}
