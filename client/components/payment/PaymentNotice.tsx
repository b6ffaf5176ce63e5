import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/theme';
import type { Payment, PaymentStage } from '@/hooks/usePayment';
import { useIsOnline } from '@/hooks/useStore';

import { Banner, FailureBanner, OfflineBanner } from '../ui/Banner';
import type { IconName } from '../ui/Icon';

const LOOKS: Record<PaymentStage, { icon: IconName; tone: Tone }> = {
  ready: { icon: 'lock', tone: 'muted' },
  blocked: { icon: 'external-link', tone: 'warning' },
  confirming: { icon: 'clock', tone: 'muted' },
  unconfirmed: { icon: 'clock', tone: 'warning' },
  declined: { icon: 'x-circle', tone: 'danger' },
  cashOnly: { icon: 'info', tone: 'warning' },
};

/** The one thing to know about how the payment stands. */
export function PaymentNotice({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const { stage, failure, busyWith, payByCard } = payment;
  if (!useIsOnline()) return <OfflineBanner />;
  if (failure) return <FailureBanner error={failure} />;
  const canReopen = stage === 'unconfirmed' && !busyWith;
  return (
    <Banner
      {...LOOKS[stage]}
      title={t(`payment.stage.${stage}`)}
      hint={t(`payment.stage.${stage}Hint`)}
      action={canReopen ? { label: t('payment.reopen'), onPress: payByCard } : undefined}
    />
  );
}
