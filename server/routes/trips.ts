import { bookingHeaders, tripsApi } from '@shared/contract/trips';

import { parseInput } from '../middleware/parseInput';
import { type Route, route } from '../middleware/route';
import type { Services } from '../services';

export function tripRoutes({ quotes, bookings, tripReader, cancellations, sharing }: Services): Route[] {
  return [
    route(tripsApi.progress, ({ callerId, params }) => tripReader.progress(params.id, callerId)),
    // Before `get`, which would take "active" for an id.
    route(tripsApi.active, ({ callerId }) => tripReader.active(callerId)),
    route(tripsApi.get, ({ callerId, params }) => tripReader.get(params.id, callerId)),
    route(tripsApi.list, ({ callerId, query }) => tripReader.history(callerId, query)),
    route(tripsApi.quote, ({ body }) => quotes.quote(body)),
    route(tripsApi.book, ({ callerId, body, request }) => {
      const headers = parseInput(bookingHeaders, { 'Idempotency-Key': request.get('Idempotency-Key') });
      return bookings.book(callerId, body, headers['Idempotency-Key']);
    }),
    route(tripsApi.cancel, ({ callerId, params, body }) => cancellations.cancel(params.id, callerId, body)),
    route(tripsApi.share, ({ callerId, params }) => sharing.share(params.id, callerId)),
    route(tripsApi.follow, ({ params }) => sharing.follow(params.token)),
    route(tripsApi.listForOffice, ({ query }) => tripReader.listForOffice(query)),
    route(tripsApi.close, ({ params, body }) => cancellations.close(params.id, body.waive)),
  ];
}
