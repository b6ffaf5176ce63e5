import type { TFunction } from 'i18next';

import type { Trip } from '@shared/contract/trips';
import { isCharge, type Money } from '@shared/fare';
import { decodeRoute, type LatLng } from '@shared/geo';

import { describeCancelReason } from '../cancelReason';
import type { Format } from '../format';
import { type Entry, explainFare, pricedKm, wordFareLines } from './fareWords';

export type Standing = Trip['paymentStatus'] | 'cashDue' | 'feeOwed' | 'feeSettled' | 'free';

/** An ended trip put into words once, so that the screen, the shared text and the PDF agree. */
export interface Receipt {
  title: string;
  date: string;
  total: Entry;
  standing: Standing;
  /** Why there was no ride. */
  outcome: Entry | null;
  stops: Record<'pickup' | 'drop', Entry & { point: LatLng; time?: string }>;
  /** A round trip ends at its pickup, so its last time is not the drop-off's. */
  returned: Entry[];
  figures: Entry[];
  lines: Entry[];
  explanation: string | null;
  taxi: Entry[];
  details: Entry[];
  /** The planned road, there and back. Empty if there was no ride. */
  path: LatLng[];
}

const totalOf = (trip: Trip): Money => trip.finalFare ?? trip.cancelFee;

function standingOf(trip: Trip): Standing {
  if (!isCharge(totalOf(trip))) return 'free';
  if (trip.status === 'cancelled') return isCharge(trip.amountDue) ? 'feeOwed' : 'feeSettled';
  return trip.paymentMethod === 'cash' && isCharge(trip.amountDue) ? 'cashDue' : trip.paymentStatus;
}

function whyNoRide(trip: Trip, t: TFunction): string {
  if (trip.status === 'no_driver') return t('payment.receipt.noDriver');
  const reason = describeCancelReason(trip, t);
  return trip.cancelledBy === 'passenger' ? t('payment.receipt.youCancelled', { reason }) : reason;
}

function figuresOf(trip: Trip, t: TFunction, format: Format): Entry[] {
  if (!trip.startedAt || !trip.completedAt) return [];
  const minutes = (Date.parse(trip.completedAt) - Date.parse(trip.startedAt)) / 60_000;
  const distance = trip.finalDistanceKm === null ? 'estimatedDistance' : 'distance';
  return [
    { label: t(`payment.receipt.${distance}`), value: format.km(pricedKm(trip)) },
    { label: t('payment.receipt.duration'), value: format.minutes(Math.max(1, minutes)) },
    { label: t(trip.roundTrip ? 'history.roundTrip' : 'payment.receipt.oneWay'), value: trip.taxiTypeName },
  ];
}

export function receiptOf(trip: Trip, t: TFunction, format: Format): Receipt {
  const { driver } = trip;
  const wasRidden = trip.status === 'completed';
  const standing = standingOf(trip);
  const entry = (label: string, value: string | false | null): Entry[] => (value ? [{ label, value }] : []);
  const stop = (end: 'pickup' | 'drop', at: string | null): Receipt['stops']['pickup'] => ({
    label: t(`common.${end}`),
    value: trip[end].label,
    point: trip[end],
    time: at ? format.time(at) : undefined,
  });

  return {
    title: t('payment.receipt.document'),
    date: format.dateTime(trip.requestedAt),
    total: { label: t('payment.receipt.total'), value: format.money(totalOf(trip), trip.currency) },
    standing,
    outcome: wasRidden ? null : { label: t(`common.status.${trip.status}`), value: whyNoRide(trip, t) },
    stops: { pickup: stop('pickup', trip.startedAt), drop: stop('drop', trip.roundTrip ? null : trip.completedAt) },
    returned: entry(t('payment.receipt.returned'), trip.roundTrip && trip.completedAt && format.time(trip.completedAt)),
    figures: figuresOf(trip, t, format),
    lines: trip.status === 'no_driver' ? [] : wordFareLines(trip, t, format),
    explanation: explainFare(trip, t, format),
    taxi: [
      ...entry(t('payment.receipt.driver'), driver && driver.name),
      ...entry(t('payment.receipt.vehicle'), driver && `${driver.vehicleModel} · ${driver.plate}`),
    ],
    details: [
      ...entry(t('payment.receipt.method'), wasRidden && t(`common.method.${trip.paymentMethod}`)),
      ...entry(t('payment.receipt.status'), t(`payment.receipt.standing.${standing}`)),
      ...entry(t('payment.receipt.reference'), standing === 'paid' && trip.paymentRef),
      ...entry(t('payment.receipt.tripId'), trip.id),
    ],
    path: wasRidden ? [trip.route, trip.returnRoute ?? ''].flatMap(decodeRoute) : [],
  };
}

/** The journey as a plain list, for the text and the PDF. */
export function journeyEntries({ stops, returned, figures }: Receipt): Entry[] {
  return [...Object.values(stops).map(({ time, ...stop }) => ({ ...stop, working: time })), ...returned, ...figures];
}
