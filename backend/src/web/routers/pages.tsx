import accepts from '@fastify/accepts';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { prepareErrorReply } from '../../api/error-handler';
import type { App } from '../../api/router';
import { getListPath, listQuerySchema, toListSelection } from '../list-selection';
import { LegalPage } from '../pages/LegalPage';
import { ListPage } from '../pages/ListPage';
import { PlacePage } from '../pages/PlacePage';
import { StatusPage } from '../pages/StatusPage';
import { TownPage } from '../pages/TownPage';
import { LEGAL_PAGES, SHOPPING_PATH, TOWN_PATH } from '../paths';
import { sendGuidePage, sendPage } from '../send-page';
import type { WebContext } from '../web-context';

const listSchema = { hide: true, querystring: listQuerySchema };
const placeSchema = { hide: true, params: z.object({ id: z.string() }) };

function sendErrorPage(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  prepareErrorReply(error, request, reply);
  sendPage(reply, <StatusPage status={reply.statusCode === 400 ? 'notFound' : 'unavailable'} />);
}

function reportMissingPage(reply: FastifyReply, statusCode: 404 | 410): ReactElement {
  reply.code(statusCode);
  return <StatusPage status={statusCode === 410 ? 'gone' : 'notFound'} />;
}

export async function pagesRouter(app: App, context: WebContext): Promise<void> {
  await app.register(accepts);
  app.setErrorHandler(sendErrorPage);

  for (const path of [TOWN_PATH, SHOPPING_PATH]) {
    app.get(path, { schema: listSchema }, ({ query }, reply) =>
      sendGuidePage(reply, context, ({ catalog }) => {
        const selection = toListSelection(path, query);
        if (getListPath({ ...selection, pageNumber: 1 }) === TOWN_PATH) return <TownPage />;

        const category = catalog.categoryTree.nodesById.get(selection.categoryId);
        if (selection.categoryId && !category) return reportMissingPage(reply, 404);
        return <ListPage selection={selection} category={category} />;
      }),
    );
  }

  app.get('/places/:id', { schema: placeSchema }, ({ params }, reply) =>
    sendGuidePage(reply, context, ({ catalog, deletedPlaceIds }) => {
      const place = catalog.placesById.get(params.id);
      if (place) return <PlacePage place={place} />;
      return reportMissingPage(reply, deletedPlaceIds.has(params.id) ? 410 : 404);
    }),
  );

  for (const legalPage of LEGAL_PAGES) {
    app.get(legalPage.path, { schema: { hide: true } }, (_request, reply) =>
      sendGuidePage(reply, context, ({ town }) =>
        town[legalPage.field] ? <LegalPage {...legalPage} /> : reportMissingPage(reply, 404),
      ),
    );
  }

  app.get('/*', { schema: { hide: true } }, (request, reply) => {
    // An API client gets the JSON error.
    if (request.type(['json', 'html']) !== 'html') return reply.callNotFound();
    return sendGuidePage(reply.code(404), context, () => <StatusPage status="notFound" />);
  });
}
