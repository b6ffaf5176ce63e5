import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type Receipt, receiptOf } from '@/lib/receipt/receipt';
import type { Trip } from '@shared/contract/trips';
import { isLive } from '@shared/tripStatus';

import { useFormat } from './useFormat';

/** Null until the trip is known and has ended. */
export function useReceipt(trip: Trip | undefined): Receipt | null {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => (trip && !isLive(trip.status) ? receiptOf(trip, t, format) : null), [trip, t, format]);
}
