import { z } from 'zod';

import { driverTrip } from './driving';
import { endpoint } from './endpoint';
import { trip } from './trips';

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
};
