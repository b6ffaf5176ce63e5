import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { useSecondsUntil } from '@/hooks/useSecondsUntil';
import { formatCountdown } from '@/lib/format';
import type { Trip } from '@shared/contract/trips';
import { isCharge, type Money } from '@shared/fare';
import { RULES } from '@shared/rules';

import { Row } from '../ui/Row';

/** What cancelling costs now, or for how long it stays free. */
export function CancelTerms({ trip, fee }: { trip: Trip; fee: Money }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const secondsLeft = useSecondsUntil(trip.freeCancelUntil ? Date.parse(trip.freeCancelUntil) : null);

  if (isCharge(fee)) {
    return (
      <Row
        icon="alert-circle"
        tone="warning"
        title={t('trip.cancel.fee', { fee: format.money(fee, trip.currency) })}
        hint={t('trip.cancel.feeHint', { minutes: format.minutes(RULES.freeCancelSec / 60) })}
      />
    );
  }
  if (!trip.freeCancelUntil) {
    return <Row icon="check" tone="success" title={t('trip.cancel.free')} hint={t('trip.cancel.freeHint')} />;
  }
  return (
    <Row
      icon="clock"
      tone="success"
      title={t('trip.cancel.freeFor', { time: formatCountdown(Math.min(secondsLeft, RULES.freeCancelSec)) })}
      hint={t('trip.cancel.freeForHint', { fee: format.money(trip.rates.baseFare, trip.currency) })}
    />
  );
}
