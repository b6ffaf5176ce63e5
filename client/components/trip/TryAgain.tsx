import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBookRide } from '@/hooks/useBookRide';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { useIsOnline } from '@/hooks/useStore';
import { refusalIn } from '@/lib/failure';
import { booking, type Trip } from '@shared/contract/trips';

import { FailureBanner, OfflineBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Journey } from './Journey';

/** Requests the same journey in one tap, at the fare on show. A changed fare is shown, and takes another tap. */
export function TryAgain({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const openTarget = useOpenTarget();
  const { book, isBooking, error } = useBookRide();
  const [estFare, setEstFare] = useState(trip.estFare);

  async function request(): Promise<void> {
    const outcome = await book(booking.parse({ ...trip, expectedFare: estFare }));
    const refusal = refusalIn(outcome.error);
    const tripId = outcome.trip?.id ?? refusal?.tripId;
    if (tripId) openTarget({ screen: refusal?.code === 'unpaid_trip' ? 'Payment' : 'TripLive', tripId });
    else if (refusal?.estFare) setEstFare(refusal.estFare);
  }

  return (
    <>
      <Journey trip={{ ...trip, estFare }} />
      <OfflineBanner />
      <FailureBanner error={error} />
      <Button
        icon="refresh-cw"
        label={t(trip.status === 'no_driver' ? 'common.retry' : 'trip.ended.bookAgain')}
        disabled={!isOnline}
        busy={isBooking}
        onPress={request}
      />
    </>
  );
}
