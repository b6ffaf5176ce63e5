import type { TFunction } from 'i18next';

import type { Trip } from '@shared/contract/trips';
import type { FareLine, Money } from '@shared/fare';
import { RULES } from '@shared/rules';

import type { Format } from '../format';

export interface Entry {
  label: string;
  value: string;
  /** How the value comes about. */
  working?: string;
}

/** A wait is priced to 0.01 min, and must be shown so for its line to be checked by hand. */
function exactMinutes(minutes: number, t: TFunction, format: Format): string {
  return t('common.minutes', { value: format.number(minutes, Number.isInteger(minutes) ? 0 : 2) });
}

export const pricedKm = (trip: Trip): number => trip.finalDistanceKm ?? trip.estDistanceKm;
const pricedWait = (trip: Trip): number => trip.finalWaitMinutes ?? trip.waitMinutes;

export function wordFareLines(trip: Trip, t: TFunction, format: Format): Entry[] {
  const money = (amount: Money): string => format.money(amount, trip.currency);
  const workings: Partial<Record<FareLine['kind'], string>> = {
    distance: `${format.km(pricedKm(trip))} × ${money(trip.rates.perKm)}`,
    minimum: t('payment.receipt.minimumIs', { amount: money(trip.rates.minFare) }),
    waiting: `${exactMinutes(pricedWait(trip), t, format)} × ${money(trip.rates.waitPerMin)}`,
    cancellation: t('payment.receipt.lateCancel', { minutes: format.minutes(RULES.freeCancelSec / 60) }),
  };
  return trip.fareLines.map(({ kind, amount }) => ({
    label: t(`payment.receipt.line.${kind}`),
    working: workings[kind],
    value: money(amount),
  }));
}

/** How the final fare relates to the estimate. Null when there is nothing to explain. */
export function explainFare(trip: Trip, t: TFunction, format: Format): string | null {
  if (trip.finalFare === null) return null;
  const isAsEstimated = trip.finalFare === trip.estFare;
  if (trip.finalDistanceKm === null) return t(`payment.receipt.why.${isAsEstimated ? 'unmetered' : 'waived'}`);
  if (isAsEstimated) return null;

  const measures = [
    ['distance', format.km(trip.finalDistanceKm), format.km(trip.estDistanceKm)],
    ['wait', exactMinutes(pricedWait(trip), t, format), exactMinutes(trip.waitMinutes, t, format)],
  ] as const;
  return [
    t('payment.receipt.why.estimate', { amount: format.money(trip.estFare, trip.currency) }),
    ...measures
      .filter(([, actual, planned]) => actual !== planned)
      .map(([measure, actual, planned]) => t(`payment.receipt.why.${measure}`, { actual, planned })),
  ].join(' ');
}
