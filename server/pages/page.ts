import { hash } from 'node:crypto';
import type { ServerResponse } from 'node:http';

import { Html, html } from '@shared/html';
import type { Language } from '@shared/language';

export interface Page {
  language: Language;
  title: string;
  content: Html;
  /** Goes on by itself, with or without scripts. With no `url`, to the same address. */
  refresh?: { afterSec: number; url?: string };
  style?: string;
  script?: string;
}

const STYLE = `
:root { color-scheme: light dark; --page: #fff; --text: #212121; --muted: #6b6b6b; --line: #e0e0e0; --accent: #c81e5e }
@media (prefers-color-scheme: dark) {
  :root { --page: #121212; --text: #ecedee; --muted: #9ba1a6; --line: #333; --accent: #f26b6e }
}
body { margin: 0; background: var(--page); color: var(--text); font: 16px/1.4 system-ui, sans-serif }
main { max-width: 380px; margin: 0 auto; padding: 34px 22px; text-align: center; overflow-wrap: anywhere }
h1 { font-size: 22px; margin: 22px 0 6px }
p { color: var(--muted); margin: 6px 0 22px }
.button { display: block; box-sizing: border-box; width: 100%; padding: 13px; border: 1.5px solid; border-radius: 20px;
  background: none; color: var(--accent); font: inherit; font-weight: 700; text-decoration: none; cursor: pointer }
`;

const BASE_POLICY = "default-src 'none'; img-src data:; base-uri 'none'; frame-ancestors 'none'";

const allowOnly = (source: string): string => `'sha256-${hash('sha256', source, 'base64')}'`;

/** A small page that needs no other file. Sets a content security policy that allows only its own style and script. */
export function renderPage(response: ServerResponse, page: Page): string {
  const { language, title, content, refresh, script } = page;
  const style = STYLE + (page.style ?? '');
  const scripts = script ? allowOnly(script) : "'none'";
  response.setHeader('Content-Security-Policy', `${BASE_POLICY}; style-src ${allowOnly(style)}; script-src ${scripts}`);
  // Any other value would cut the app off from the popup that it opened, and must close.
  response.setHeader('Cross-Origin-Opener-Policy', 'unsafe-none');
  response.setHeader('Cache-Control', 'no-store');

  const next = refresh ? `${refresh.afterSec}${refresh.url ? `; url=${refresh.url}` : ''}` : null;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        ${next === null ? null : html`<meta http-equiv="refresh" content="${next}" />`}
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${new Html(`<style>${style}</style>`)}
      </head>
      <body>
        <main>${content}</main>
        ${script ? new Html(`<script>${script}</script>`) : null}
      </body>
    </html>`.markup;
}
