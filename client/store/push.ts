import { notifications } from '@/lib/notifications';
import type { PushService } from '@/lib/pushService';

import type { AppStore } from '.';
import { createLocalPush } from './localPush';
import { toastShown } from './toast';

const services = new WeakMap<AppStore, PushService>();

/** Starts showing the store's messages, once, whether the screens or the location task ask first. */
export function startPush(store: AppStore): PushService {
  const started = services.get(store);
  if (started) return started;

  const service = createLocalPush(store);
  services.set(store, service);
  service.onMessage((message) => {
    notifications.show(message);
    if (!notifications.isAway()) store.dispatch(toastShown(message));
  });
  return service;
}
