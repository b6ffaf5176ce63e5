import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfig } from '@/hooks/useCatalogue';
import type { Receipt } from '@/lib/receipt/receipt';

import { UnpaidTripBanner } from '../payment/UnpaidTripBanner';
import { Banner } from '../ui/Banner';

/** What is still owed on a trip, and how to settle it. */
export function AmountDueNotice({ tripId, receipt }: { tripId: string; receipt: Receipt }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const takesCards = useConfig()?.card;
  const amount = receipt.total.value;
  const onPress = (): void => navigation.navigate('Payment', { tripId });

  switch (receipt.standing) {
    case 'cashDue':
      return (
        <Banner
          icon="dollar-sign"
          title={t('payment.receipt.handOver', { amount })}
          hint={t('payment.receipt.handOverHint')}
          action={takesCards ? { label: t('payment.payByCard'), onPress } : undefined}
        />
      );
    case 'feeOwed':
      return (
        <Banner icon="info" title={t('payment.receipt.feeOwed', { amount })} hint={t('payment.receipt.feeOwedHint')} />
      );
    case 'pending':
    case 'failed':
      return <UnpaidTripBanner />;
    default:
      return null;
  }
}
