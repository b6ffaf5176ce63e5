import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentActions } from '@/components/payment/PaymentActions';
import { PaymentNotice } from '@/components/payment/PaymentNotice';
import { FareCard } from '@/components/receipt/FareCard';
import { TotalCard } from '@/components/receipt/TotalCard';
import { Card } from '@/components/ui/Card';
import { NotLoaded } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { Stops } from '@/components/ui/Stops';
import { usePayment } from '@/hooks/usePayment';
import { useReceipt } from '@/hooks/useReceipt';
import type { ScreenProps } from '@/navigation/routes';

export function PaymentScreen({ route, navigation }: ScreenProps<'Payment'>): ReactElement {
  const { t } = useTranslation();
  const { tripId } = route.params;
  const payment = usePayment(tripId);
  const { trip, isOver } = payment;
  const receipt = useReceipt(trip);
  const head = { title: t('payment.title'), onBack: navigation.goBack };

  useFocusEffect(
    useCallback(() => {
      if (isOver) navigation.popTo('Receipt', { tripId });
    }, [isOver, navigation, tripId]),
  );

  if (!trip || !receipt) {
    return (
      <Page {...head}>
        <NotLoaded error={payment.error} onRetry={payment.refetch} />
      </Page>
    );
  }
  return (
    <Page {...head} subtitle={receipt.date} footer={<PaymentActions payment={payment} />}>
      <TotalCard label={t('payment.toPay')} value={receipt.total.value} busy={payment.stage === 'confirming'} />
      <PaymentNotice payment={payment} />
      <Card>
        <Stops pickup={trip.pickup} drop={trip.drop} brief />
      </Card>
      <FareCard receipt={receipt} />
    </Page>
  );
}
