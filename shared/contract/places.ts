import { z } from 'zod';

import { endpoint } from './endpoint';
import { label, latLng, latLngQuery, place } from './fields';

export const placesApi = {
  search: endpoint({
    method: 'GET',
    path: '/places/search',
    role: 'passenger',
    summary: 'Find addresses, streets, places and districts, best first',
    query: latLngQuery.partial().extend({ q: label }),
    response: z.object({ places: z.array(place) }),
  }),
  reverse: endpoint({
    method: 'GET',
    path: '/places/reverse',
    role: 'passenger',
    summary: 'Name a point, and give the nearest spot where a taxi can stop',
    query: latLngQuery,
    response: place.extend({ kerb: latLng }),
  }),
  tile: endpoint({
    method: 'GET',
    path: '/tiles/:z/:x/:y',
    role: 'anyone',
    summary: 'A vector tile of the browser map',
    download: 'application/vnd.mapbox-vector-tile',
  }),
};
