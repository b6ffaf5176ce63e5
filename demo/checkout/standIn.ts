import { randomBytes } from 'node:crypto';

import express, { type Express, type RequestHandler, Router } from 'express';

import { checkoutOrder, type CheckoutReport } from '@shared/contract/checkoutProvider';
import { paymentsApi } from '@shared/contract/payments';

import { languageOf } from '../../server/middleware/language';
import { renderPage } from '../../server/pages/page';
import type { CheckoutSettings } from '../../server/providers/checkout';
import { expiredPage, payingPage } from './pages';
import { createTill, type Till } from './till';

export interface StandIn extends Till {
  app: Express;
  /** What a server needs in order to use it. */
  settings: CheckoutSettings;
  /** How long after its page is opened a checkout pays. */
  payDelayMs: number;
  /** Null sends no webhooks. */
  webhookUrl: string | null;
}

export interface StandInAddresses {
  /** Where the server reaches it. */
  url: string;
  /** Where passengers reach it. */
  publicUrl: string;
  webhookUrl: string | null;
}

type Status = CheckoutReport['status'];

function merchantRoutes(standIn: StandIn, publicUrl: string): Router {
  const { checkouts, settings } = standIn;
  const answer =
    (moves: Partial<Record<Status, Status>> = {}): RequestHandler<{ reference: string }> =>
    async ({ params }, response) => {
      const checkout = checkouts.get(params.reference);
      if (!checkout) return void response.sendStatus(404);
      const next = moves[checkout.status];
      if (next) await standIn.move(checkout, next);
      response.json(checkout);
    };

  return Router()
    .use(({ headers }, response, next) =>
      headers.authorization === `Bearer ${settings.apiKey}` ? next() : void response.sendStatus(401),
    )
    .put('/:reference', express.json(), ({ params: { reference }, body }, response) => {
      const order = checkoutOrder.safeParse(body);
      if (!order.success) return void response.status(400).json(order.error.issues);
      const url = `${publicUrl}/pay/${encodeURIComponent(reference)}`;
      if (!checkouts.has(reference)) checkouts.set(reference, { ...order.data, reference, url, status: 'open' });
      response.json(checkouts.get(reference));
    })
    .get('/:reference', answer())
    .post('/:reference/void', answer({ open: 'voided' }))
    .post('/:reference/refund', answer({ paid: 'refunded' }));
}

function passengerRoutes(standIn: StandIn): Router {
  const visit =
    (declining: boolean): RequestHandler<{ reference: string }> =>
    async (request, response) => {
      const checkout = standIn.checkouts.get(request.params.reference);
      if (!checkout || checkout.status === 'voided') {
        const page = expiredPage(checkout?.language ?? languageOf(request));
        return void response.status(410).send(renderPage(response, page));
      }
      if (declining && checkout.status === 'open') await standIn.move(checkout, 'failed');
      if (checkout.status !== 'open') return response.redirect(303, checkout.returnUrl);

      setTimeout(() => checkout.status === 'open' && standIn.move(checkout, 'paid'), standIn.payDelayMs).unref();
      response.send(renderPage(response, payingPage(checkout, checkout.url, standIn.payDelayMs)));
    };
  return Router().get('/:reference', visit(false)).post('/:reference/decline', visit(true));
}

/** A card provider that moves no money. It speaks the protocol of docs/payments.md, and only over HTTP. */
export function createCheckoutStandIn({ url, publicUrl, webhookUrl }: StandInAddresses): StandIn {
  const webhookSecret = `whsec_${randomBytes(24).toString('base64')}`;
  const standIn: StandIn = {
    ...createTill(webhookSecret, () => standIn.webhookUrl),
    app: express(),
    settings: { url, apiKey: randomBytes(24).toString('hex'), webhookSecret },
    payDelayMs: 2000,
    webhookUrl,
  };
  standIn.app.use('/checkouts', merchantRoutes(standIn, publicUrl)).use('/pay', passengerRoutes(standIn));
  return standIn;
}

export const CHECKOUT_PATH = '/demo/checkout';

/** A stand-in to mount at `CHECKOUT_PATH` on the server's own port. */
export function checkoutStandInBeside(serverUrl: string, publicUrl: string): StandIn {
  return createCheckoutStandIn({
    url: serverUrl + CHECKOUT_PATH,
    publicUrl: publicUrl + CHECKOUT_PATH,
    webhookUrl: serverUrl + paymentsApi.webhook.path,
  });
}
