import type { CancelCode } from '@shared/contract/trips';
import { type Fare, isCharge, type Money, NO_CHARGE } from '@shared/fare';

import type { TripRow } from '../../db/schema/trips';

export type TripChanges = Partial<Omit<TripRow, 'id' | 'version'>>;

export function cancelledByPassenger(reason: string, fee: Money, at: Date): TripChanges {
  return {
    status: 'cancelled',
    cancelledBy: 'passenger',
    cancelReason: reason,
    cancelFee: fee,
    amountDue: fee,
    fareLines: isCharge(fee) ? [{ kind: 'cancellation', amount: fee }] : [],
    endedAt: at,
  };
}

/** Not the passenger's doing, so it is free. */
export function cancelledFor(code: CancelCode, at: Date): TripChanges {
  return {
    ...cancelledByPassenger(code, NO_CHARGE, at),
    cancelledBy: code === 'driver_cancelled' ? 'driver' : 'system',
  };
}

export function completedAt(fare: Fare, at: Date): TripChanges {
  return {
    status: 'completed',
    leg: null,
    finalFare: fare.total,
    fareLines: fare.lines,
    amountDue: fare.total,
    completedAt: at,
    endedAt: at,
  };
}
