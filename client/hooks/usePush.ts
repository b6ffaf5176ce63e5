import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { notifications } from '@/lib/notifications';
import type { AppStore } from '@/store';
import { deviceChanged } from '@/store/device';
import { startPush } from '@/store/push';

import { useOpenTarget } from './useOpenTarget';
import { useAppSelector, useIsOnline } from './useStore';

/** Registers for messages, shows them, and opens what a tapped notification is about. */
export function usePush(hasLiveTrip: boolean): void {
  const store = useStore() as AppStore;
  const openTarget = useOpenTarget();
  const isOnline = useIsOnline();
  const isWanted = useAppSelector((state) => state.settings.notifications);
  const hasAsked = useAppSelector((state) => state.device.askedToNotify);

  useEffect(() => {
    const push = startPush(store);
    if (isOnline) void push.register();
  }, [store, isOnline, isWanted]);

  // The first live trip is when the reason for asking is plain.
  useEffect(() => {
    if (!hasLiveTrip || !isWanted || hasAsked) return;
    store.dispatch(deviceChanged({ askedToNotify: true }));
    notifications.askPermission();
  }, [store, hasLiveTrip, isWanted, hasAsked]);

  useEffect(() => notifications.onTap(openTarget), [openTarget]);
}
