import { useEffect } from 'react';

import { locationRead, selectWhereabouts, type Whereabouts } from '@/store/whereabouts';

import { useConfig } from './useCatalogue';
import { useIsShown } from './useIsShown';
import { useAppDispatch, useAppSelector } from './useStore';

const READ_EVERY_MS = 15_000;

/** Where the passenger is. Readings go on only while the screen shows, and notice a permission granted later. */
export function useWhereabouts(isWanted = true): Whereabouts {
  const dispatch = useAppDispatch();
  const isShown = useIsShown() && isWanted;
  useConfig();

  useEffect(() => {
    if (!isShown) return undefined;
    const read = (): void => void dispatch(locationRead({ askAgain: false }));
    read();
    const timer = setInterval(read, READ_EVERY_MS);
    return () => clearInterval(timer);
  }, [dispatch, isShown]);

  return useAppSelector(selectWhereabouts);
}
