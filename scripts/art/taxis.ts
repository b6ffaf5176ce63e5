import { mirrored, svg, withShadow } from './svg';

/** A car from above, nose up. Lengths are the `y` at which each part lies. */
interface Car {
  paint: { edge: string; side: string; top: string; roof: string };
  glass: [front: string, back: string];
  sign: { ground: string; checks: string; at: number };
  halfWidth: number;
  nose: number;
  windscreen: number;
  roof: [front: number, back: number];
  rearWindow: number;
  tail: number;
  /** How far the corners are cut back. */
  taper: number;
  trim?: string;
}

const SHAPES = {
  standard: {
    paint: { edge: '#9A6A00', side: '#F2A900', top: '#FFD23F', roof: '#FFDD66' },
    glass: ['#3B4A5C', '#161D26'],
    sign: { ground: '#FFFFFF', checks: '#212121', at: 52 },
    halfWidth: 19,
    nose: 10,
    windscreen: 30,
    roof: [44, 68],
    rearWindow: 78,
    tail: 90,
    taper: 13,
  },
  comfort: {
    paint: { edge: '#EEF1F7', side: '#1F2C55', top: '#4560A8', roof: '#3A5294' },
    glass: ['#DCEAF8', '#93AECB'],
    sign: { ground: '#FFD23F', checks: '#212121', at: 50 },
    halfWidth: 19.5,
    nose: 6,
    windscreen: 30,
    roof: [44, 70],
    rearWindow: 81,
    tail: 94,
    taper: 15,
    trim: '<rect x="42" y="57" width="16" height="9" rx="2" fill="#93AECB"/>',
  },
  van: {
    paint: { edge: '#7C828C', side: '#D9DDE3', top: '#FFFFFF', roof: '#FFFFFF' },
    glass: ['#3B4A5C', '#161D26'],
    sign: { ground: '#FFD23F', checks: '#212121', at: 41 },
    halfWidth: 21.5,
    nose: 5,
    windscreen: 18,
    roof: [32, 86],
    rearWindow: 91,
    tail: 95,
    taper: 10,
    trim: mirrored('<rect x="42.5" y="50" width="5" height="31" rx="1.5" fill="#C81E5E"/>'),
  },
} satisfies Record<string, Car>;

const CARS: Record<string, Car> = {
  ...SHAPES,
  eco: { ...SHAPES.standard, paint: { edge: '#14602B', side: '#23A04A', top: '#4CD273', roof: '#7BE39A' } },
  premium: { ...SHAPES.comfort, paint: { edge: '#EEF1F7', side: '#101114', top: '#3A3D44', roof: '#2A2C31' } },
  compact: {
    ...SHAPES.standard,
    paint: { edge: '#8A1C16', side: '#D9352B', top: '#F5604F', roof: '#FFFFFF' },
    sign: SHAPES.comfort.sign,
    nose: 15,
    tail: 84,
  },
};

function body({ halfWidth, nose, tail, taper, windscreen, paint }: Car): string {
  const [left, right] = [50 - halfWidth, 50 + halfWidth];
  const outline = `M50 ${nose} C${right - 4} ${nose} ${right} ${nose + 3} ${right} ${nose + taper + 3}
    V${tail - taper} C${right} ${tail - 1} ${right - 4} ${tail} 50 ${tail}
    C${left + 4} ${tail} ${left} ${tail - 1} ${left} ${tail - taper}
    V${nose + taper + 3} C${left} ${nose + 3} ${left + 4} ${nose} 50 ${nose}Z`;
  const mirror = `<path d="M${left + 1} ${windscreen + 6} l-5.5 1.6 q-1 3.4 1.5 3.2 l4 -0.6z" fill="${paint.side}"/>`;
  return `<linearGradient id="paint"><stop stop-color="${paint.side}"/><stop offset=".25" stop-color="${paint.top}"/>
    <stop offset=".75" stop-color="${paint.top}"/><stop offset="1" stop-color="${paint.side}"/></linearGradient>
    <g stroke="${paint.edge}" stroke-width="1.2" stroke-linejoin="round">
    ${mirrored(mirror)}<path d="${outline}" fill="url(#paint)"/></g>`;
}

function cabin({ halfWidth, windscreen, roof: [front, back], rearWindow, glass, paint }: Car): string {
  const [sill, eave] = [halfWidth - 3.2, halfWidth - 6.8];
  const pane = (base: number, bulge: number, top: number, width: number): string =>
    `<path d="M${50 - width} ${base + bulge} Q50 ${base - bulge} ${50 + width} ${base + bulge}
      L${50 + eave} ${top} Q50 ${top - bulge * 0.7} ${50 - eave} ${top}Z"/>`;
  const sideWindows = `<path d="M${49.4 - sill} ${windscreen + 9} L${48.2 - eave} ${front + 2}
    V${back - 2} L${49.4 - sill} ${back + 3}Z"/>`;
  const pillar = `<rect x="${49 - sill}" y="${(front + back) / 2 - 1}" width="5" height="1.8" fill="${paint.top}"/>`;
  return `<linearGradient id="glass" x2="1" y2="1"><stop stop-color="${glass[0]}"/>
    <stop offset="1" stop-color="${glass[1]}"/></linearGradient>
    <rect x="${50 - eave}" y="${front - 2}" width="${eave * 2}" height="${back - front + 3}" rx="3" fill="${paint.roof}"/>
    <g fill="url(#glass)">${pane(windscreen, 4.5, front, sill)}${pane(rearWindow, -2.2, back, sill - 1.5)}
    ${mirrored(sideWindows + pillar)}</g>`;
}

function lamps({ halfWidth, nose, tail, windscreen, paint }: Car): string {
  const left = 50 - halfWidth;
  return mirrored(`<g fill="none" stroke-linecap="round">
    <path d="M${left + 2.8} ${nose + 8.5} q1.6 -4.4 7 -5.6" stroke="#FFFBE6" stroke-width="2.8"/>
    <path d="M${left + 3.2} ${tail - 4.4} q1.8 2.2 6.4 2.6" stroke="#E5322D" stroke-width="2.4"/>
    <path d="M42 ${nose + 6} L40 ${windscreen - 2}" stroke="${paint.side}" stroke-width="0.9"/></g>`);
}

function roofSign({ sign: { ground, checks, at } }: Car): string {
  const squares = [0, 1, 2, 3, 4].map(
    (index) => `<rect x="${42 + index * 3.2}" y="${at - (index % 2 ? 0 : 2.6)}" width="3.2" height="2.6"/>`,
  );
  return `<rect x="40.5" y="${at - 3.8}" width="19" height="7.6" rx="2" fill="${ground}" stroke="#0005" stroke-width=".7"/>
    <g fill="${checks}">${squares.join('')}</g>`;
}

function draw(car: Car): string {
  return svg(withShadow(body(car), 2), cabin(car), lamps(car), car.trim ?? '', roofSign(car));
}

export const TAXIS: Record<string, string> = Object.fromEntries(
  Object.entries(CARS).map(([name, car]) => [name, draw(car)]),
);
