import type { CheckoutReport } from '@shared/contract/checkoutProvider';
import { paymentsApi } from '@shared/contract/payments';

import { listen } from '../../../server/listen';
import { type CheckoutProvider, httpCheckout } from '../../../server/providers/checkout';
import { createCheckoutStandIn, type StandIn } from '../standIn';
import type { StandInCheckout } from '../till';

const AN_HOUR_MS = 3_600_000;

export interface TestProvider {
  standIn: StandIn;
  /** For a server's `checkout` option. */
  checkout: CheckoutProvider;
  /** `down` answers 500. `slow` holds every request until the next call of this. */
  behave(how: 'well' | 'down' | 'slow'): void;
  /** How many requests `slow` is holding. */
  held(): number;
  sendWebhooksTo(serverUrl: string): void;
  /** The provider's record of the checkout at this address. */
  at(checkoutUrl: string): StandInCheckout;
  /** Moves that checkout whatever its status, as a provider may that could not stop a charge in time. */
  force(checkoutUrl: string, status: CheckoutReport['status']): Promise<void>;
  close(): Promise<void>;
  [Symbol.asyncDispose](): Promise<void>;
}

/** The stand-in on a port of its own. It pays only when told to, and sends no webhook until it has an address. */
export async function startTestProvider(): Promise<TestProvider> {
  const listener = await listen('127.0.0.1', 0);
  const standIn = createCheckoutStandIn({ url: listener.url, publicUrl: listener.url, webhookUrl: null });
  standIn.payDelayMs = AN_HOUR_MS;
  const held: (() => void)[] = [];

  const behave: TestProvider['behave'] = (how) => {
    for (const release of held.splice(0)) release();
    if (how === 'well') listener.serve(standIn.app);
    else if (how === 'down') listener.serve((_request, response) => response.writeHead(500).end());
    else listener.serve((request, response) => held.push(() => standIn.app(request, response)));
  };
  const at = (checkoutUrl: string) => [...standIn.checkouts.values()].find(({ url }) => url === checkoutUrl)!;
  const close = () => {
    behave('well');
    return listener.close();
  };

  behave('well');
  return {
    standIn,
    checkout: httpCheckout({ ...standIn.settings, timeoutMs: AN_HOUR_MS }),
    behave,
    held: () => held.length,
    sendWebhooksTo(serverUrl) {
      standIn.webhookUrl = serverUrl + paymentsApi.webhook.path;
    },
    at,
    force: (checkoutUrl, status) => standIn.move(at(checkoutUrl), status),
    close,
    [Symbol.asyncDispose]: close,
  };
}
