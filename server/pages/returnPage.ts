import { APP_RETURN_URL, type ReturnTrail } from '@shared/contract/payments';
import { html } from '@shared/html';
import type { Language } from '@shared/language';

import type { Page } from './page';

const TEXTS = {
  en: {
    title: 'Back to your trip',
    hint: 'You can close this window. The app shows how your payment went.',
    open: 'Open the app',
  },
  es: {
    title: 'Vuelve a tu viaje',
    hint: 'Puedes cerrar esta ventana. La app te muestra el resultado del pago.',
    open: 'Abrir la app',
  },
} satisfies Record<Language, object>;

/** Anyone can open it, so it says nothing of the outcome. */
export function returnPage(language: Language, to: ReturnTrail['to']): Page {
  const { title, hint, open } = TEXTS[language];
  const content = html`<h1>${title}</h1>
    <p>${hint}</p>`;
  if (to !== 'app') return { language, title, content, script: 'window.close()' };
  return {
    language,
    title,
    content: html`${content}<a class="button" href="${APP_RETURN_URL}">${open}</a>`,
    refresh: { afterSec: 0, url: APP_RETURN_URL },
  };
}
