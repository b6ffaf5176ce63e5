import { randomBytes, randomUUID } from 'node:crypto';

import { Webhook } from 'standardwebhooks';

import type { CheckoutOrder, CheckoutReport } from '@shared/contract/checkoutProvider';

export interface StandInCheckout extends CheckoutOrder, CheckoutReport {}

/** The stand-in provider's books, in memory. */
export interface Till {
  checkouts: Map<string, StandInCheckout>;
  /** Changes a checkout's status whatever it was, and sends the webhook. */
  move(checkout: StandInCheckout, status: CheckoutReport['status']): Promise<void>;
}

/** A webhook's request, signed as Standard Webhooks describes. */
export function signedWebhook(secret: string, data: CheckoutReport, at = new Date()): RequestInit {
  const id = `msg_${randomUUID()}`;
  const body = JSON.stringify({ type: `checkout.${data.status}`, timestamp: at.toISOString(), data });
  const headers = {
    'Content-Type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(at.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, at, body),
  };
  return { method: 'POST', headers, body };
}

const WEBHOOK_TIMEOUT_MS = 3000;

export function createTill(webhookSecret: string, webhookUrl: () => string | null): Till {
  return {
    checkouts: new Map(),
    async move(checkout, status) {
      checkout.status = status;
      if (status === 'paid') checkout.chargeId = `demo_${randomBytes(6).toString('hex')}`;
      const url = webhookUrl();
      if (!url) return;
      // Sent once: a server that misses it asks.
      await fetch(url, { ...signedWebhook(webhookSecret, checkout), signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS) })
        .then((response) => response.text())
        .catch(() => undefined);
    },
  };
}
