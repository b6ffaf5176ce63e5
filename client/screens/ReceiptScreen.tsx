import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReceiptActions } from '@/components/receipt/ReceiptActions';
import { ReceiptBody } from '@/components/receipt/ReceiptBody';
import { EmptyState, NotLoaded } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { RoundButton } from '@/components/ui/RoundButton';
import { useIsShown } from '@/hooks/useIsShown';
import { PAYMENT_POLL_MS } from '@/hooks/usePayment';
import { useReceipt } from '@/hooks/useReceipt';
import { useShareText } from '@/hooks/useShareText';
import { useAppSelector } from '@/hooks/useStore';
import { useTrip } from '@/hooks/useTrip';
import { receiptText } from '@/lib/receipt/receiptText';
import type { ScreenProps } from '@/navigation/routes';
import { isFareDue } from '@shared/tripRules';

export function ReceiptScreen({ route, navigation }: ScreenProps<'Receipt'>): ReactElement {
  const { t } = useTranslation();
  const { tripId } = route.params;
  const trip = useAppSelector((state) => state.trips[tripId]);
  const { error, refetch } = useTrip(tripId, useIsShown() && trip && isFareDue(trip) ? PAYMENT_POLL_MS : 0);
  const receipt = useReceipt(trip);
  const share = useShareText();
  const head = { title: t('payment.receipt.title'), onBack: navigation.goBack };

  if (!trip || !receipt) {
    const action = { label: t('common.tabs.liveTrip'), onPress: () => navigation.popTo('TripLive', { tripId }) };
    return (
      <Page {...head}>
        {trip ? (
          <EmptyState
            icon="clock"
            title={t('payment.receipt.notEnded')}
            hint={t('payment.receipt.notEndedHint')}
            action={action}
          />
        ) : (
          <NotLoaded error={error} onRetry={refetch} />
        )}
      </Page>
    );
  }
  return (
    <Page
      key={tripId}
      {...head}
      subtitle={receipt.date}
      trailing={
        <RoundButton
          icon="share-2"
          variant="onBrand"
          label={t('payment.receipt.share')}
          onPress={() => share(receiptText(receipt))}
        />
      }
      footer={<ReceiptActions trip={trip} />}
    >
      <ReceiptBody trip={trip} receipt={receipt} />
    </Page>
  );
}
