import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useFormat } from '@/hooks/useFormat';
import type { Offer } from '@/hooks/useOffer';
import { useRequest } from '@/hooks/useRequest';

import { PaymentChoice } from './PaymentChoice';
import { RequestNotice } from './RequestNotice';

/** The foot of the sheet, always in view: how to pay, and the button that names what it books. */
export function RequestBar({ offer, onTrip }: { offer: Offer; onTrip: (tripId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { send, isBarred, isSending, error } = useRequest(offer, onTrip);
  const { chosen } = offer;
  const label = chosen?.estFare
    ? t('booking.requestFor', { type: chosen.type.name, fare: format.money(chosen.estFare, chosen.type.currency) })
    : t('booking.request');

  return (
    <>
      {!isSending && <RequestNotice offer={offer} error={error} onTrip={onTrip} />}
      {(isSending || !isBarred) && <PaymentChoice method={offer.paymentMethod} />}
      <Button label={label} disabled={isBarred || !offer.booking} busy={isSending} onPress={send} />
    </>
  );
}
