import type { ResponseOf } from '@shared/contract/endpoint';
import type { Place } from '@shared/contract/fields';
import type { placesApi } from '@shared/contract/places';
import type { LatLng } from '@shared/geo';

import { Refusal } from '../refusal';
import type { Context } from './context';

export function outsideArea(): Refusal {
  return new Refusal(422, 'outside_area', {
    en: 'That spot is outside the area our taxis serve.',
    es: 'Ese punto está fuera de la zona que cubren nuestros taxis.',
  });
}

export interface Places {
  search(query: string, near: Partial<LatLng>): Place[];
  reverse(point: LatLng): ResponseOf<typeof placesApi.reverse>;
  tile(zoom: number, x: number, y: number): Uint8Array | null;
}

export function createPlaces({ city }: Context): Places {
  return {
    search: (query, { lat, lng }) =>
      city.search(query, lat === undefined || lng === undefined ? undefined : { lat, lng }),
    reverse(point) {
      const place = city.reverse(point);
      if (!place) throw outsideArea();
      return place;
    },
    tile: (zoom, x, y) => city.tile(zoom, x, y),
  };
}
