import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import { historyApi } from '@/store/history';
import { selectTripsNewestFirst } from '@/store/trips';
import type { Trip } from '@shared/contract/trips';

import { useAppSelector, useIsOnline } from './useStore';

interface History {
  /** Null until there is anything to say, even that there are none. */
  trips: Trip[] | null;
  error: unknown;
  isLoadingMore: boolean;
  /** Null at the end of the list. */
  loadMore: (() => void) | null;
  refresh: () => void;
}

export function useHistory(): History {
  const { data, error, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } = historyApi.useHistoryInfiniteQuery();
  const saved = useAppSelector(selectTripsNewestFirst);
  const isOnline = useIsOnline();
  const refresh = useCallback(() => void refetch(), [refetch]);
  useFocusEffect(refresh);

  // Trips that this device has not seen may lie between the last page and an older saved trip.
  const hasMore = isOnline && hasNextPage;
  const lastFetchedId = hasMore ? data?.pages.at(-1)?.trips.at(-1)?.id : undefined;
  const trips = useMemo(
    () => (lastFetchedId ? saved.slice(0, saved.findIndex((trip) => trip.id === lastFetchedId) + 1) : saved),
    [saved, lastFetchedId],
  );

  return {
    trips: data || saved.length > 0 ? trips : null,
    error,
    isLoadingMore: isFetchingNextPage,
    loadMore: hasMore ? () => void fetchNextPage() : null,
    refresh,
  };
}
