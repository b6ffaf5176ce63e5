import type { TFunction } from 'i18next';

import { CANCEL_CODES, type Trip } from '@shared/contract/trips';

/** Why a trip was cancelled: the passenger's own words, or else the server's code put into words. */
export function describeCancelReason(trip: Pick<Trip, 'cancelledBy' | 'cancelReason'>, t: TFunction): string {
  const code = trip.cancelledBy === 'passenger' ? undefined : CANCEL_CODES.find((known) => known === trip.cancelReason);
  return code ? t(`trip.cancelled.${code}`) : (trip.cancelReason ?? '');
}
