import type { IncomingHttpHeaders } from 'node:http';

import { Webhook, WebhookVerificationError } from 'standardwebhooks';

import { type CheckoutOrder, type CheckoutReport, checkoutReport } from '@shared/contract/checkoutProvider';

/** A hosted card checkout. Every call can be repeated, and rejects when the provider gives no usable answer. */
export interface CheckoutProvider {
  /** Opens a checkout under `reference`, or reports the one that has it. */
  open(reference: string, order: CheckoutOrder): Promise<CheckoutReport>;
  /** Null if the provider does not know the reference. */
  lookUp(reference: string): Promise<CheckoutReport | null>;
  /** Reports `paid` if it came too late. */
  void(reference: string): Promise<CheckoutReport | null>;
  refund(reference: string): Promise<CheckoutReport>;
  /** Whether a webhook is the provider's own, and recent. */
  isAuthentic(body: Buffer, headers: IncomingHttpHeaders): boolean;
}

export interface CheckoutSettings {
  url: string;
  apiKey: string;
  webhookSecret: string;
  timeoutMs?: number;
}

/** Two calls in a row must still fit within the 15 s that the app waits. */
const TIMEOUT_MS = 5000;

/** Speaks the protocol of docs/payments.md. */
export function httpCheckout(settings: CheckoutSettings): CheckoutProvider {
  const { url, apiKey, webhookSecret, timeoutMs = TIMEOUT_MS } = settings;
  const webhooks = new Webhook(webhookSecret);

  async function ask(method: string, reference: string, action = '', body?: object): Promise<CheckoutReport | null> {
    const response = await fetch(`${url.replace(/\/$/, '')}/checkouts/${reference}${action}`, {
      method,
      headers: { Authorization: `Bearer ${apiKey}`, ...(body && { 'Content-Type': 'application/json' }) },
      body: JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    const answer = await response.text();
    if (response.status === 404) return null;
    if (!response.ok) throw new Error(`The card provider answered ${response.status}`);
    const report = checkoutReport.parse(JSON.parse(answer));
    if (report.reference !== reference) throw new Error('The card provider answered about another checkout');
    return report;
  }

  const known = (report: CheckoutReport | null): Promise<CheckoutReport> =>
    report ? Promise.resolve(report) : Promise.reject(new Error('The card provider answered 404'));

  return {
    open: (reference, order) => ask('PUT', reference, '', order).then(known),
    lookUp: (reference) => ask('GET', reference),
    void: (reference) => ask('POST', reference, '/void'),
    refund: (reference) => ask('POST', reference, '/refund').then(known),
    isAuthentic(body, headers) {
      try {
        webhooks.verify(body, headers as Record<string, string>, { jsonParse: false });
        return true;
      } catch (error) {
        if (error instanceof WebhookVerificationError) return false;
        throw error;
      }
    },
  };
}
