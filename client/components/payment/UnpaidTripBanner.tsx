import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { useAppSelector } from '@/hooks/useStore';
import { selectUnpaidTrip } from '@/store/trips';

import { Banner } from '../ui/Banner';

/** Shows itself only while an unpaid card trip blocks new bookings. */
export function UnpaidTripBanner(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const openTarget = useOpenTarget();
  const trip = useAppSelector(selectUnpaidTrip);
  if (!trip) return null;
  return (
    <Banner
      icon="credit-card"
      title={t('payment.unpaid.title')}
      hint={t('payment.unpaid.hint', { amount: format.money(trip.amountDue, trip.currency) })}
      action={{ label: t('payment.unpaid.action'), onPress: () => openTarget({ screen: 'Payment', tripId: trip.id }) }}
    />
  );
}
