import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, NotLoaded } from '@/components/ui/EmptyState';
import type { FoundPlaces } from '@/hooks/usePlaceSearch';
import type { Place } from '@shared/contract/fields';
import type { LatLng } from '@shared/geo';

import { PlaceList } from './PlaceList';

interface SearchResultsProps {
  found: FoundPlaces;
  from: LatLng | null;
  onChoose: (place: Place) => void;
  onPin?: () => void;
}

export function SearchResults({ found, onPin, ...list }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const { places, isCurrent, error, retry } = found;

  if (places?.length && !error)
    return <PlaceList label={t('booking.search.results')} icon="map-pin" places={places} {...list} />;
  if (error || !isCurrent) return <NotLoaded error={error} onRetry={retry} />;
  return (
    <EmptyState
      icon="search"
      title={t('booking.search.nothing')}
      hint={t('booking.search.nothingHint')}
      action={onPin && { label: t('booking.search.onMap'), onPress: onPin }}
    />
  );
}
