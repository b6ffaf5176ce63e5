import { serviceApi } from '@shared/contract/service';

import { type Route, route } from '../middleware/route';
import type { Services } from '../services';

export function serviceRoutes({ status }: Services): Route[] {
  return [
    route(serviceApi.health, async () => {
      await status.checkHealth();
      return { ok: true } as const;
    }),
    route(serviceApi.config, () => status.config),
  ];
}
