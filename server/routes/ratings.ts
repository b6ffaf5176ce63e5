import { ratingsApi } from '@shared/contract/ratings';

import { type Route, route } from '../middleware/route';
import type { Services } from '../services';

export function ratingRoutes({ ratings }: Services): Route[] {
  return [route(ratingsApi.rate, ({ callerId, params, body }) => ratings.rate(callerId, params.id, body))];
}
