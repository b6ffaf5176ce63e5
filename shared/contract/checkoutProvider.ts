import { z } from 'zod';

import { LANGUAGES } from '../language';
import { money } from './fields';

const webAddress = z.url({ protocol: /^https?$/ });

/** What the server asks a card provider to collect. */
export const checkoutOrder = z.object({
  amount: money,
  currency: z.string().length(3),
  description: z.string(),
  language: z.enum(LANGUAGES),
  returnUrl: webAddress,
});
export type CheckoutOrder = z.output<typeof checkoutOrder>;

/** The provider's word on a checkout: the answer to every call, and the `data` of every webhook. */
export const checkoutReport = checkoutOrder.pick({ amount: true, currency: true }).extend({
  /** The id that the server opened it under. */
  reference: z.string(),
  status: z.enum(['open', 'paid', 'failed', 'voided', 'refunded']),
  url: webAddress,
  /** The provider's own id for the charge, printed on the receipt. */
  chargeId: z
    .string()
    .regex(/^[\x20-\x7e]{1,100}$/)
    .nullish(),
});
export type CheckoutReport = z.output<typeof checkoutReport>;

export const checkoutEvent = z.object({ data: checkoutReport });
