import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnpaidTripBanner } from '@/components/payment/UnpaidTripBanner';
import { Banner, FailureBanner, OfflineBanner } from '@/components/ui/Banner';
import { useFormat } from '@/hooks/useFormat';
import type { Offer } from '@/hooks/useOffer';
import { useAppSelector, useIsOnline } from '@/hooks/useStore';
import { refusalIn } from '@/lib/failure';
import { selectLiveTrip, selectUnpaidTrip } from '@/store/trips';

interface RequestNoticeProps {
  offer: Offer;
  /** Why the last request made no trip. */
  error: unknown;
  onTrip: (tripId: string) => void;
}

/** The one thing that most stands between the passenger and a taxi, with the way past it. */
export function RequestNotice({ offer, error, onTrip }: RequestNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const isUnsure = useAppSelector((state) => state.pendingBooking !== null);
  const liveTrip = useAppSelector(selectLiveTrip);
  const unpaidTrip = useAppSelector(selectUnpaidTrip);
  const refusal = refusalIn(error);

  if (!isOnline) return <OfflineBanner hint={t(isUnsure ? 'booking.unsure' : 'home.offlineHint')} />;
  if (liveTrip) {
    const action = { label: t('booking.openTrip'), onPress: () => onTrip(liveTrip.id) };
    return <Banner icon="navigation" title={t('booking.underWay')} action={action} />;
  }
  if (unpaidTrip) return <UnpaidTripBanner />;
  if (offer.error) return <FailureBanner error={offer.error} onRetry={offer.reprice} />;
  if (refusal?.estFare && offer.chosen) {
    const fare = format.money(refusal.estFare, offer.chosen.type.currency);
    return <Banner icon="tag" title={t('booking.fareChanged', { fare })} hint={t('booking.fareChangedHint')} />;
  }
  // A refusal over another trip is told above, for as long as that trip is in the way.
  return refusal?.tripId ? null : <FailureBanner error={error} />;
}
