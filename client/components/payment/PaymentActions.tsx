import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Payment, PaymentStage } from '@/hooks/usePayment';
import { useIsOnline } from '@/hooks/useStore';

import { Button, type ButtonProps } from '../ui/Button';

export function PaymentActions({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const { stage, busyWith, payByCard, payInCash, checkAgain } = payment;
  const disabled = !useIsOnline() || busyWith !== null;
  const cardActions: Record<PaymentStage, ButtonProps | null> = {
    ready: { label: t('payment.payByCard'), icon: 'credit-card', onPress: payByCard },
    blocked: { label: t('payment.openCheckout'), icon: 'external-link', onPress: payByCard },
    confirming: { label: t('payment.reopen'), icon: 'external-link', variant: 'secondary', onPress: payByCard },
    unconfirmed: { label: t('payment.checkAgain'), icon: 'refresh-cw', onPress: checkAgain },
    declined: { label: t('payment.retry'), icon: 'credit-card', onPress: payByCard },
    cashOnly: null,
  };
  const cardAction = cardActions[stage];

  return (
    <>
      {cardAction && <Button {...cardAction} disabled={disabled} busy={busyWith === 'card'} />}
      <Button
        label={t('payment.payCash')}
        variant={cardAction ? 'plain' : 'primary'}
        disabled={disabled}
        busy={busyWith === 'cash'}
        onPress={payInCash}
      />
    </>
  );
}
