import type { Place } from '@shared/contract/fields';
import { distanceKm, type LatLng } from '@shared/geo';

import type { City } from '../server/city/city';

const ROAD_FACTOR = 1.3;
const MINUTES_PER_KM = 2.4;
const SAME_PLACE_KM = 0.15;

const CENTRE: Place = { label: 'Plaza Independencia, Ciudad Vieja', lat: -34.9065, lng: -56.1998 };

const PLACES: readonly Place[] = [
  CENTRE,
  { label: 'Terminal Tres Cruces, Tres Cruces', lat: -34.8938, lng: -56.1663 },
  { label: 'Aeropuerto de Carrasco, Airport', lat: -34.8378, lng: -56.0181 },
  { label: 'Mercado del Puerto, Ciudad Vieja', lat: -34.9057, lng: -56.2118 },
  { label: 'Palacio Legislativo, Aguada', lat: -34.8912, lng: -56.1872 },
  { label: 'Estadio Centenario, Parque Batlle', lat: -34.8945, lng: -56.1528 },
  { label: 'Playa Pocitos, Pocitos', lat: -34.9126, lng: -56.1449 },
  { label: 'Parque Rodó, Parque Rodó', lat: -34.9133, lng: -56.1681 },
  { label: 'Jardín Botánico, Prado', lat: -34.8596, lng: -56.2003 },
  { label: 'Fortaleza del Cerro, Cerro', lat: -34.8883, lng: -56.2594 },
];

const roadKm = (from: LatLng, to: LatLng): number => distanceKm(from, to) * ROAD_FACTOR;

const fold = (text: string): string => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** The spec's stand-in: straight line × 1.3 anywhere on Earth, and a short list of places. */
export const straightLineCity: City = {
  info: { name: 'Montevideo', centre: { lat: CENTRE.lat, lng: CENTRE.lng }, bounds: null, tiles: null },
  route(from, to) {
    const km = roadKm(from, to);
    return { distanceKm: km, durationMin: km * MINUTES_PER_KM, points: [from, to] };
  },
  minutesTo: (to, origins) => origins.map((origin) => roadKm(origin, to) * MINUTES_PER_KM),
  search(query, near = CENTRE) {
    const words = fold(query).split(/[\s,]+/);
    return PLACES.filter((place) => words.every((word) => fold(place.label).includes(word))).sort(
      (left, right) => distanceKm(near, left) - distanceKm(near, right),
    );
  },
  reverse({ lat, lng }) {
    const known = PLACES.find((place) => distanceKm(place, { lat, lng }) <= SAME_PLACE_KM);
    return { label: known?.label ?? `${lat.toFixed(4)} ${lng.toFixed(4)}`, lat, lng, kerb: { lat, lng } };
  },
  tile: () => null,
};
