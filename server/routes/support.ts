import { supportApi } from '@shared/contract/support';

import { type Route, route } from '../middleware/route';
import type { Services } from '../services';

export function supportRoutes({ support }: Services): Route[] {
  return [
    route(supportApi.open, ({ callerId, body }) => support.open(callerId, body)),
    route(supportApi.list, ({ callerId, query }) => support.list({ passengerId: callerId }, query)),
    route(supportApi.reply, ({ callerId, params, body }) => support.reply(params.id, body.text, callerId)),
    route(supportApi.listForOffice, ({ query }) => support.list({ status: query.status }, query)),
    route(supportApi.answer, ({ params, body }) => support.reply(params.id, body.text)),
    route(supportApi.close, ({ params }) => support.close(params.id)),
  ];
}
