import type { CheckoutOrder } from '@shared/contract/checkoutProvider';
import { html } from '@shared/html';
import type { Language } from '@shared/language';

import type { Page } from '../../server/pages/page';

const TEXTS = {
  en: {
    badge: 'Demo checkout',
    notice: 'No card is needed, and no money moves.',
    paying: 'Paying with a test card…',
    decline: 'Decline',
    gone: 'This checkout has expired',
    goneHint: 'Nothing was charged. Close this window and pay again from the app.',
  },
  es: {
    badge: 'Pago de demostración',
    notice: 'No se necesita tarjeta ni se mueve dinero.',
    paying: 'Pagando con una tarjeta de prueba…',
    decline: 'Rechazar',
    gone: 'Este pago caducó',
    goneHint: 'No se cobró nada. Cierra esta ventana y vuelve a pagar desde la app.',
  },
} satisfies Record<Language, object>;

const styleFor = (seconds: number): string => `
.badge { padding: 6px 14px; border-radius: 20px; background: #fff4df; color: #8a5300; font-size: 13px }
h1 { font-size: 40px; font-variant-numeric: tabular-nums }
.card { padding: 22px; border-radius: 20px; background: linear-gradient(135deg, #263043, #46546f); color: #fff;
  font: 20px ui-monospace, monospace; text-align: left }
.card::before { content: ''; display: block; width: 42px; height: 30px; margin-bottom: 56px; border-radius: 6px;
  background: #e6c36a }
.bar { height: 6px; margin: 22px 0 10px; border-radius: 3px; background: var(--line); overflow: hidden }
.bar::after { content: ''; display: block; height: 100%; background: var(--accent); transform-origin: left;
  animation: fill ${seconds}s linear }
@keyframes fill { from { transform: scaleX(0) } }
@media (prefers-reduced-motion: reduce) { .bar::after { animation: none } }
form { margin-bottom: 22px }
`;

/** Reloads once the charge is due, which then leads on to the return address. */
export function payingPage(order: CheckoutOrder, url: string, delayMs: number): Page {
  const { language, amount, currency, description } = order;
  const { badge, notice, paying, decline } = TEXTS[language];
  const afterSec = Math.ceil(delayMs / 1000);
  const price = new Intl.NumberFormat(language, { style: 'currency', currency, minimumFractionDigits: 2 });
  return {
    language,
    title: badge,
    refresh: { afterSec },
    style: styleFor(afterSec),
    content: html`<strong class="badge">${badge}</strong>
      <h1>${price.format(Number(amount))}</h1>
      <p>${description}</p>
      <div class="card" aria-hidden="true">•••• •••• •••• 0000</div>
      <div class="bar"></div>
      <p role="status">${paying}</p>
      <form method="post" action="${url}/decline"><button class="button">${decline}</button></form>
      <p>${notice}</p>`,
  };
}

export function expiredPage(language: Language): Page {
  const { gone, goneHint } = TEXTS[language];
  return {
    language,
    title: gone,
    content: html`<h1>${gone}</h1>
      <p>${goneHint}</p>`,
  };
}
