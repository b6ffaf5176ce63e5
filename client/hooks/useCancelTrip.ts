import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFailure, refusalIn } from '@/lib/failure';
import { toastShown } from '@/store/toast';
import { cancelTrip } from '@/store/tripActions';
import type { Trip } from '@shared/contract/trips';
import { cancelFeeAt, type Money } from '@shared/fare';
import { canCancel } from '@shared/tripStatus';

import { useServerClock } from './useServerClock';
import { useAppDispatch } from './useStore';

const TIME_TO_READ_MS = 1500;

interface CancelTrip {
  fee: Money;
  /** The fee appeared a moment ago, so a tap now was meant for the free cancellation. */
  isFeeNew: boolean;
  /** The server asked for a fee where none was shown, and left the trip standing. */
  wasFeeRaised: boolean;
  cancel: (reason: string) => Promise<void>;
  isCancelling: boolean;
  error: unknown;
}

/** Cancels for no more than the fee on show. */
export function useCancelTrip({ id, rates, acceptedAt }: Trip): CancelTrip {
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const [attempt, setAttempt] = useState({ isCancelling: false, error: undefined as unknown });
  const [raisedFee, setRaisedFee] = useState<Money>();
  const feeAt = (timeMs: number): Money =>
    cancelFeeAt(rates, acceptedAt ? new Date(acceptedAt) : null, new Date(timeMs));
  const fee = useServerClock((nowMs) => raisedFee ?? feeAt(nowMs));
  const isFeeNew = useServerClock((nowMs) => feeAt(nowMs) !== feeAt(nowMs - TIME_TO_READ_MS));

  async function cancel(reason: string): Promise<void> {
    setAttempt({ isCancelling: true, error: undefined });
    const failure = await dispatch(cancelTrip(id, { reason, expectedFee: fee }));
    const askedFee = refusalIn(failure?.error)?.cancelFee;
    if (askedFee) setRaisedFee(askedFee);
    setAttempt({ isCancelling: false, error: askedFee ? undefined : failure?.error });
    // The sheet closes with the chance to cancel, so it cannot be the one to say why.
    if (failure?.trip && !canCancel(failure.trip.status))
      dispatch(toastShown({ title: describeFailure(failure.error, t) }));
  }

  return { ...attempt, fee, isFeeNew, wasFeeRaised: raisedFee !== undefined, cancel };
}
