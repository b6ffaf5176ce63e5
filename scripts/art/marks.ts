import { scaled, svg, withShadow } from './svg';

const ROSE = '#C81E5E';
const WHITE = '#FFFFFF';

const PIN = 'M50 97C44 90 14 66 14 39a36 36 0 0 1 72 0C86 66 56 90 50 97Z';

/** A map pin, with a taxi's face cut out of it. */
function mark(ink: string): string {
  return `<mask id="face"><path d="${PIN}" fill="#fff"/>
    <rect x="44" y="17" width="12" height="5" rx="1.8"/>
    <path d="M40.5 24h19c2.3 0 3.9 1.2 4.7 3.3L67.5 36c2.7 1 4 3 4 5.5V56a2.5 2.5 0 0 1-2.5 2.5h-3.5
      A2.5 2.5 0 0 1 63 56v-2H37v2a2.5 2.5 0 0 1-2.5 2.5H31A2.5 2.5 0 0 1 28.5 56V41.5c0-2.5 1.3-4.5 4-5.5
      l3.3-8.7c.8-2.1 2.4-3.3 4.7-3.3Z"/>
    <g fill="#fff"><path d="M41 28h18q1 0 1.3 1l2.5 6.8H37.2l2.5-6.8q.3-1 1.3-1Z"/>
    <circle cx="36.5" cy="44.5" r="3.2"/><circle cx="63.5" cy="44.5" r="3.2"/>
    <rect x="44" y="43.3" width="12" height="2.4" rx="1.2"/></g></mask>
    <rect width="100" height="100" fill="${ink}" mask="url(#face)"/>`;
}

function ground(cornerRadius: number): string {
  return `<linearGradient id="rose" x2="1" y2="1"><stop stop-color="${ROSE}"/><stop offset="1" stop-color="#D13A52"/>
    </linearGradient><rect width="100" height="100" rx="${cornerRadius}" fill="url(#rose)"/>`;
}

export const BRAND_ART = {
  mark: svg(mark(ROSE)),
  whiteMark: svg(mark(WHITE)),
  icon: svg(ground(0), scaled(mark(WHITE), 0.68)),
  // Android may mask away all but the middle 61%.
  adaptiveIcon: svg(scaled(mark(WHITE), 0.48)),
  favicon: svg(ground(22), scaled(mark(WHITE), 0.84)),
};

function stop(ink: string, middle: string): string {
  const head = `<circle cx="50" cy="31" r="24" fill="${ink}" stroke="${WHITE}" stroke-width="5"/>`;
  const stem = `<path d="M50 55V90" stroke="${WHITE}" stroke-width="9"/><circle cx="50" cy="90" r="7.5" fill="${WHITE}"/>`;
  const core = `<path d="M50 52V90" stroke="${ink}" stroke-width="4.5"/><circle cx="50" cy="90" r="5" fill="${ink}"/>`;
  return svg(withShadow(stem + head, 1.6), core, middle);
}

export const PINS = {
  me: svg(
    '<circle cx="50" cy="50" r="48" fill="#1976D2" opacity=".18"/>',
    withShadow(`<circle cx="50" cy="50" r="19" fill="#1976D2" stroke="${WHITE}" stroke-width="7"/>`, 2.5),
  ),
  pickup: stop('#212121', `<circle cx="50" cy="31" r="8" fill="${WHITE}"/>`),
  drop: stop(ROSE, `<rect x="42.5" y="23.5" width="15" height="15" rx="2" fill="${WHITE}"/>`),
};
