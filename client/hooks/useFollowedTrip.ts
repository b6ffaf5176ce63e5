import { refusalIn } from '@/lib/failure';
import { POLL_EVERY_MS } from '@/lib/liveRide';
import { tripActionsApi } from '@/store/tripActions';
import type { SharedTrip } from '@shared/contract/trips';
import { isLive } from '@shared/tripStatus';

const { useQueryState, useQuerySubscription } = tripActionsApi.endpoints.followedTrip;

interface FollowedTrip {
  trip: SharedTrip | undefined;
  isExpired: boolean;
  error: unknown;
  refetch: () => unknown;
}

/** What a share link shows, polled until the trip ends or the link dies. */
export function useFollowedTrip(token: string): FollowedTrip {
  const { trip, error } = useQueryState(token, {
    selectFromResult: (result) => ({ trip: result.data, error: result.error }),
  });
  const isExpired = refusalIn(error)?.status === 404;
  const isOver = isExpired || (trip !== undefined && !isLive(trip.status));
  const { refetch } = useQuerySubscription(token, {
    pollingInterval: isOver ? 0 : POLL_EVERY_MS,
    skipPollingIfUnfocused: true,
    refetchOnFocus: !isOver,
  });
  return { trip: isExpired ? undefined : trip, isExpired, error, refetch };
}
