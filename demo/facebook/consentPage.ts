import { html } from '@shared/html';
import type { Language } from '@shared/language';

import type { Page } from '../../server/pages/page';

const TEXTS = {
  en: {
    title: 'Demo Facebook sign-in',
    hint: 'This page stands in for Facebook. The taxi app will receive this name, and the same name is the same account.',
    label: 'Name',
    allow: 'Continue',
    deny: 'Cancel',
  },
  es: {
    title: 'Acceso con Facebook (demo)',
    hint: 'Esta página sustituye a Facebook. La app de taxi recibirá este nombre, y el mismo nombre es la misma cuenta.',
    label: 'Nombre',
    allow: 'Continuar',
    deny: 'Cancelar',
  },
} satisfies Record<Language, object>;

const STYLE = `
form { display: grid; gap: 14px }
label { display: grid; gap: 6px; text-align: left; font-weight: 700 }
input { min-width: 0; padding: 14px; border: 1px solid var(--muted); border-radius: 10px; font: 16px system-ui }
.allow { border-color: #0866ff; background: #0866ff; color: #fff }
.deny { color: var(--muted) }
`;

export function consentPage(language: Language): Page {
  const { title, hint, label, allow, deny } = TEXTS[language];
  return {
    language,
    title,
    style: STYLE,
    content: html`<h1>${title}</h1>
      <p>${hint}</p>
      <form method="post">
        <label>${label}<input name="name" value="Demo Passenger" maxlength="50" required /></label>
        <button class="button allow">${allow}</button>
        <button class="button deny" name="deny" value="yes" formnovalidate>${deny}</button>
      </form>`,
  };
}
