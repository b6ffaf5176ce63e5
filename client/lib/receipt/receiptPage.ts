import { BRAND, PALETTES } from '@/constants/theme';
import type { LatLng } from '@shared/geo';
import { Html, html } from '@shared/html';

import type { Entry } from './fareWords';
import { journeyEntries, type Receipt } from './receipt';

const { text, muted, border } = PALETTES.light;

// Printers drop backgrounds, so nothing depends on one.
const STYLE = new Html(`<style>
body { max-width: 520px; margin: 0 auto; padding: 28px; color: ${text}; font: 13px/1.4 system-ui, sans-serif }
header { display: flex; justify-content: space-between; padding-bottom: 10px; border-bottom: 3px solid ${BRAND.rose} }
h1, header strong { margin: 0; font-size: 24px }
h1 { color: ${BRAND.rose} }
section { padding: 10px 0; border-bottom: 1px solid ${border}; break-inside: avoid }
p { margin: 4px 0; color: ${muted}; overflow-wrap: anywhere }
dl { display: flex; justify-content: space-between; gap: 22px; margin: 4px 0 }
dt { flex-shrink: 0; max-width: 75% }
dt span { margin-left: 6px; color: ${muted} }
dd { margin: 0; text-align: right; overflow-wrap: anywhere; font-variant-numeric: tabular-nums }
.total { font-size: 16px; font-weight: 700 }
svg { display: block; width: 100%; margin-bottom: 10px }
</style>`);

const SKETCH = { width: 520, height: 150, margin: 12 };

/** The route's shape, which needs no map tiles and so works offline. */
function sketch({ path, stops: { pickup, drop } }: Receipt): Html | null {
  if (path.length === 0) return null;
  const points = [pickup.point, drop.point, ...path];
  const middleAndSpan = (values: number[]): [number, number] => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return [(low + high) / 2, high - low || Number.EPSILON];
  };
  const [midLat, latSpan] = middleAndSpan(points.map(({ lat }) => lat));
  const [midLng, lngSpan] = middleAndSpan(points.map(({ lng }) => lng));
  const { width, height, margin } = SKETCH;
  const squeeze = Math.cos((midLat * Math.PI) / 180);
  const scale = Math.min((width - 2 * margin) / (lngSpan * squeeze), (height - 2 * margin) / latSpan);
  const spot = ({ lat, lng }: LatLng): string =>
    `${(width / 2 + (lng - midLng) * squeeze * scale).toFixed(1)},${(height / 2 - (lat - midLat) * scale).toFixed(1)}`;

  return html`<svg viewBox="0 0 ${width} ${height}" stroke-width="3" stroke-linejoin="round" aria-hidden="true">
    <polyline points="${path.map(spot).join(' ')}" fill="none" stroke="${BRAND.rose}" />
    <rect transform="translate(${spot(drop.point)})" x="-5" y="-5" width="10" height="10" rx="2" fill="${BRAND.rose}" />
    <circle transform="translate(${spot(pickup.point)})" r="5.5" fill="white" stroke="${text}" />
  </svg>`;
}

const row = ({ label, working, value }: Entry): Html =>
  html`<dl>
    <dt>${label} <span>${working ?? null}</span></dt>
    <dd dir="auto">${value}</dd>
  </dl>`;

/** The receipt as a page to print, which loads no other file. */
export function receiptPage(receipt: Receipt, language: string): string {
  const { title, date, total, outcome, explanation } = receipt;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} ${date}</title>
        ${STYLE}
      </head>
      <body>
        <header>
          <div>
            <h1>${title}</h1>
            <p>${date}</p>
          </div>
          <strong>${total.value}</strong>
        </header>
        ${
          outcome &&
          html`<section>
            <b>${outcome.label}</b>
            <p>${outcome.value}</p>
          </section>`
        }
        <section>${sketch(receipt)} ${journeyEntries(receipt).map(row)}</section>
        <section>
          ${receipt.lines.map(row)}
          <div class="total">${row(total)}</div>
          ${explanation && html`<p>${explanation}</p>`}
        </section>
        <section>${[...receipt.taxi, ...receipt.details].map(row)}</section>
      </body>
    </html>`.markup;
}
