import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { TripView } from '@/components/trip/TripView';
import { NotLoaded } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useTrip } from '@/hooks/useTrip';
import { targetOf } from '@/lib/messages';
import type { ScreenProps } from '@/navigation/routes';

export function TripLiveScreen({ navigation, route }: ScreenProps<'TripLive'>): ReactElement {
  const { t } = useTranslation();
  const { tripId } = route.params;
  const { trip, error, refetch } = useTrip(tripId);
  const nextScreen = trip?.status === 'completed' ? targetOf(trip).screen : null;
  const leave = (): void => navigation.popToTop();
  const contact = (): void => navigation.popTo('Tabs', { screen: 'Contact', params: { tripId } });

  useFocusEffect(
    useCallback(() => {
      if (nextScreen) navigation.replace(nextScreen, { tripId });
    }, [navigation, nextScreen, tripId]),
  );

  if (trip && !nextScreen) return <TripView key={tripId} trip={trip} onBack={leave} onContact={contact} />;
  return (
    <Page title={t('trip.title')} onBack={leave}>
      <NotLoaded error={error} onRetry={refetch} />
    </Page>
  );
}
