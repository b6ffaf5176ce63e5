import { checkoutEvent } from '@shared/contract/checkoutProvider';
import { paymentsApi } from '@shared/contract/payments';

import { languageOf } from '../middleware/language';
import { parseInput } from '../middleware/parseInput';
import { type Route, route } from '../middleware/route';
import { renderPage } from '../pages/page';
import { returnPage } from '../pages/returnPage';
import { invalidInput } from '../refusal';
import type { Services } from '../services';

function parseJson(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    throw invalidInput('body', { en: 'It is not valid JSON.', es: 'No es JSON válido.' });
  }
}

export function paymentRoutes({ cards, cash, followUps }: Services): Route[] {
  return [
    route(paymentsApi.pay, async ({ callerId, params, request }) => {
      // Browsers send Origin with every POST, and phone apps never do.
      const to = request.headers.origin ? 'browser' : 'app';
      return { checkoutUrl: await cards.checkoutUrl(params.id, callerId, { to, language: languageOf(request) }) };
    }),
    route(paymentsApi.switchToCash, ({ callerId, params }) => cash.switchTo(params.id, callerId)),
    route(paymentsApi.collectCash, ({ callerId, params }) => cash.collect(params.id, callerId)),
    route(paymentsApi.settle, ({ params }) => cash.settle(params.id)),
    route(paymentsApi.webhook, ({ body, request }) => {
      cards.requireAuthentic(body, request.headers);
      return cards.hear(parseInput(checkoutEvent, parseJson(body)).data);
    }),
    route(paymentsApi.returnPage, async ({ params, query, request, response }) => {
      await followUps.hasten(params.reference);
      return renderPage(response, returnPage(query.language ?? languageOf(request), query.to));
    }),
  ];
}
