import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnpaidTripBanner } from '@/components/payment/UnpaidTripBanner';
import { OfflineBanner } from '@/components/ui/Banner';
import { useAppSelector, useIsOnline } from '@/hooks/useStore';
import { selectUnpaidTrip } from '@/store/trips';
import type { Whereabouts } from '@/store/whereabouts';

import { LocationBanner } from './LocationBanner';

/** One banner at a time, so that some map is left: whatever stands most in the way of a booking. */
export function HomeBanner({ status }: Pick<Whereabouts, 'status'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const owes = useAppSelector((state) => Boolean(selectUnpaidTrip(state)));
  if (!isOnline) return <OfflineBanner hint={t('home.offlineHint')} />;
  return owes ? <UnpaidTripBanner /> : <LocationBanner status={status} />;
}
