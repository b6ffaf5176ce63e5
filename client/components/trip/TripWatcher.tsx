import { useBackgroundLocation } from '@/hooks/useBackgroundLocation';
import { usePush } from '@/hooks/usePush';
import { useResumeTrip } from '@/hooks/useResumeTrip';
import { useAppSelector } from '@/hooks/useStore';
import { useTripSync } from '@/hooks/useTripSync';
import { selectLiveTrip } from '@/store/trips';

/** Follows the passenger's live trip whichever screen is open. */
export function TripWatcher(): null {
  const liveTripId = useAppSelector((state) => selectLiveTrip(state)?.id);
  const hasLiveTrip = liveTripId !== undefined;

  usePush(hasLiveTrip);
  const hasAskedServer = useTripSync(hasLiveTrip);
  useResumeTrip(liveTripId, hasAskedServer);
  useBackgroundLocation(hasLiveTrip);
  return null;
}
