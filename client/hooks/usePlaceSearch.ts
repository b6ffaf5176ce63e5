import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';

import { journeyQueries } from '@/store/journeyQueries';
import type { Place } from '@shared/contract/fields';
import type { LatLng } from '@shared/geo';

const TYPING_PAUSE_MS = 180;

export interface FoundPlaces {
  /** The last answer, which stays while the next is on its way. */
  places: Place[] | undefined;
  /** Whether `places` answers the text as it now stands. */
  isCurrent: boolean;
  error: unknown;
  retry: () => void;
}

/** Searches whenever typing pauses. Null while there is nothing to search for. */
export function usePlaceSearch(text: string, near: LatLng | null): FoundPlaces | null {
  const typed = text.trim();
  const [asked, setAsked] = useState('');
  const [places, setPlaces] = useState<Place[]>();
  useEffect(() => {
    const timer = setTimeout(() => setAsked(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const { currentData, error, isFetching, refetch } = journeyQueries.usePlaceSearchQuery(
    asked ? { q: asked, lat: near?.lat, lng: near?.lng } : skipToken,
  );
  const answer = asked === typed ? currentData?.places : undefined;
  const shown = typed ? (answer ?? places) : undefined;
  if (shown !== places) setPlaces(shown);

  if (!typed) return null;
  return { places: shown, isCurrent: answer !== undefined, error: isFetching ? undefined : error, retry: refetch };
}
