import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';

import { useOpenTarget } from './useOpenTarget';

/** Opens the trip that is live at launch, unless an address, a notification or the passenger has gone elsewhere. */
export function useResumeTrip(liveTripId: string | undefined, hasAskedServer: boolean): void {
  const container = use(NavigationContainerRefContext);
  const openTarget = useOpenTarget();
  const isLaunching = useRef(true);

  useEffect(() => {
    if (!isLaunching.current || (!liveTripId && !hasAskedServer)) return;
    isLaunching.current = false;
    const screen = container?.getCurrentRoute()?.name as string | undefined;
    // The tabs may not have reported their first screen yet.
    const isAtStart = screen === 'Home' || screen === 'Tabs';
    if (liveTripId && isAtStart) openTarget({ screen: 'TripLive', tripId: liveTripId });
  }, [container, hasAskedServer, liveTripId, openTarget]);
}
