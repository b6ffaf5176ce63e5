import { z } from 'zod';

import { LANGUAGES } from '../language';
import { driverTrip } from './driving';
import { endpoint } from './endpoint';
import { trip } from './trips';

/** Where a checkout sends a phone's in-app browser last, which closes it. */
export const APP_RETURN_URL = 'taxipassenger://payment';

const returnTrail = z.object({ to: z.enum(['app', 'browser']).optional(), language: z.enum(LANGUAGES).optional() });
export type ReturnTrail = z.output<typeof returnTrail>;

export const paymentsApi = {
  pay: endpoint({
    method: 'POST',
    path: '/trips/:id/pay',
    role: 'passenger',
    summary: 'Open the card checkout of a completed trip, or get the one that is open',
    response: z.object({ checkoutUrl: z.string() }),
  }),
  switchToCash: endpoint({
    method: 'POST',
    path: '/trips/:id/payment-method',
    role: 'passenger',
    summary: 'Pay in cash instead',
    body: z.object({ method: z.literal('cash') }),
    response: trip,
  }),
  collectCash: endpoint({
    method: 'POST',
    path: '/driver/trips/:id/cash-collected',
    role: 'driver',
    summary: 'The passenger has paid in cash',
    response: driverTrip,
  }),
  settle: endpoint({
    method: 'POST',
    path: '/admin/trips/:id/settle',
    role: 'admin',
    summary: 'Record an amount due as taken by the office',
    response: trip,
  }),
  webhook: endpoint({
    method: 'POST',
    path: '/payments/webhook',
    role: 'anyone',
    summary: "The card provider's news of a checkout, signed as Standard Webhooks describes",
    upload: 'application/json',
  }),
  returnPage: endpoint({
    method: 'GET',
    path: '/payments/return/:reference',
    role: 'anyone',
    summary: 'The page that leads from a checkout back to the app. It pays nothing',
    query: returnTrail,
    download: 'text/html',
  }),
};
