import { useEffect, useState } from 'react';

import { showCheckout } from '@/lib/showCheckout';
import { paymentCalls } from '@/store/payments';
import { toastDismissed } from '@/store/toast';
import { tripQueries } from '@/store/tripQueries';
import { isFareDue } from '@shared/tripRules';

import { useConfig } from './useCatalogue';
import { useAppDispatch, useAppSelector } from './useStore';
import { useTrip } from './useTrip';

export const PAYMENT_POLL_MS = 3000;
const CONFIRM_FOR_MS = 120_000;

/** One visit to a checkout. */
interface Attempt {
  url: string;
  stage: 'blocked' | 'confirming' | 'unconfirmed';
  /** The trip's version when it began. A decline that is no newer belongs to an earlier attempt. */
  since: number;
}

export type PaymentStage = Attempt['stage'] | 'ready' | 'declined' | 'cashOnly';

export interface Payment extends ReturnType<typeof useTrip> {
  stage: PaymentStage;
  /** Nothing is left to do here. */
  isOver: boolean;
  busyWith: 'card' | 'cash' | null;
  failure: unknown;
  payByCard(): void;
  payInCash(): void;
  checkAgain(): void;
}

export function usePayment(tripId: string): Payment {
  const dispatch = useAppDispatch();
  const takesCards = useConfig()?.card ?? true;
  const [openCheckout] = paymentCalls.useOpenCheckoutMutation();
  const [switchToCash] = paymentCalls.useSwitchToCashMutation();
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const [busyWith, setBusyWith] = useState<Payment['busyWith']>(null);
  const [failure, setFailure] = useState<unknown>();
  const [choseCash, setChoseCash] = useState(false);

  const trip = useAppSelector((state) => state.trips[tripId]);
  const isDeclined = trip?.paymentStatus === 'failed' && trip.version > (attempt?.since ?? -1);
  const cardStage = isDeclined ? 'declined' : (attempt?.stage ?? 'ready');
  const reading = useTrip(tripId, cardStage === 'confirming' || cardStage === 'blocked' ? PAYMENT_POLL_MS : 0);

  useEffect(() => {
    if (!attempt || attempt.stage === 'unconfirmed') return undefined;
    const timer = setTimeout(() => setAttempt({ ...attempt, stage: 'unconfirmed' }), CONFIRM_FOR_MS);
    return () => clearTimeout(timer);
  }, [attempt]);

  // Unlike the query's own `refetch`, this still works once the screen has closed.
  const reread = (): Promise<unknown> =>
    dispatch(tripQueries.endpoints.trip.initiate(tripId, { forceRefetch: true, subscribe: false }));
  const moveTo = (stage: Attempt['stage']): void => setAttempt((current) => current && { ...current, stage });

  async function visit(url: string): Promise<void> {
    setAttempt({ url, stage: 'confirming', since: trip?.version ?? -1 });
    try {
      await showCheckout(url);
    } catch {
      return moveTo('blocked');
    }
    // The two minutes start afresh, however long the passenger spent in the checkout.
    moveTo('confirming');
    await reread();
  }

  async function perform(task: Payment['busyWith'], send: () => Promise<{ error?: unknown }>): Promise<void> {
    setBusyWith(task);
    setChoseCash(task === 'cash');
    setFailure(undefined);
    // News of the last decline must not linger over a paid receipt.
    dispatch(toastDismissed());
    const { error } = await send();
    // A write with no answer may have happened, and a refusal may mean that the trip is already paid.
    if (error) await reread();
    setFailure(error);
    setBusyWith(null);
  }

  const isCashAgreed = choseCash && trip?.paymentMethod === 'cash' && trip.paymentStatus === 'pending';
  return {
    ...reading,
    stage: takesCards ? cardStage : 'cashOnly',
    isOver: trip !== undefined && (!isFareDue(trip) || isCashAgreed),
    busyWith,
    failure,
    payByCard() {
      // A popup blocker lets a window through only straight after a tap, so no call may come first.
      if (attempt && cardStage === 'blocked') return void visit(attempt.url);
      if (isDeclined) setAttempt(null);
      void perform('card', async () => {
        const answer = await openCheckout(tripId);
        if (answer.data) void visit(answer.data.checkoutUrl);
        return answer;
      });
    },
    payInCash: () => void perform('cash', () => switchToCash(tripId)),
    checkAgain() {
      moveTo('confirming');
      setFailure(undefined);
      void reread();
    },
  };
}
