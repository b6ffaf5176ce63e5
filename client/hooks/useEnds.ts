import { refusalIn } from '@/lib/failure';
import type { End } from '@/store/draft';
import type { Place } from '@shared/contract/fields';

import { useAddress } from './useAddress';
import { useAppSelector } from './useStore';
import { useWhereabouts } from './useWhereabouts';

export interface Ends extends Record<End, Place | null> {
  /** Whether the passenger's own position can serve as the pickup. */
  here: 'locating' | 'usable' | 'outside' | 'unknown';
}

/** The draft's two ends. Until a pickup is chosen, it is the address where the passenger stands. */
export function useEnds(): Ends {
  const { pickup, drop } = useAppSelector((state) => state.draft);
  const { status, here } = useWhereabouts();
  const address = useAddress(here);
  const refusal = refusalIn(address.error);
  const places = { pickup: pickup ?? address.place, drop };

  if (status === 'locating' || status === 'outside') return { ...places, here: status };
  if (refusal?.code === 'outside_area') return { ...places, here: 'outside' };
  return { ...places, here: here && !refusal ? 'usable' : 'unknown' };
}
