import Big from 'big.js';

import { RULES } from './rules';

/** An amount with two decimals, such as "18.00". Never a float. */
export type Money = string;

export const NO_CHARGE: Money = '0.00';

export interface Rates {
  baseFare: Money;
  perKm: Money;
  minFare: Money;
  waitPerMin: Money;
}

export const FARE_LINE_KINDS = ['base', 'distance', 'minimum', 'waiting', 'cancellation'] as const;

export interface FareLine {
  kind: (typeof FARE_LINE_KINDS)[number];
  amount: Money;
}

export interface Fare {
  total: Money;
  /** These add up to `total`. */
  lines: FareLine[];
}

const toCents = (amount: Big): Big => amount.round(2, Big.roundHalfUp);

export function toMoney(amount: string | number): Money {
  return toCents(new Big(amount)).toFixed(2);
}

export function compareMoney(left: Money, right: Money): number {
  return new Big(left).cmp(right);
}

export function isCharge(amount: Money): boolean {
  return compareMoney(amount, NO_CHARGE) > 0;
}

/** Distances are priced at 0.01 km, so that a receipt can be checked by hand. */
export function roundKm(km: number): number {
  return toCents(new Big(km)).toNumber();
}

/** `max(minFare, baseFare + perKm × km) + waitPerMin × minutes`, rounded half up, once. */
export function priceRide(rates: Rates, km: number, waitMinutes: number): Fare {
  const metered = new Big(rates.perKm).times(roundKm(km)).plus(rates.baseFare);
  const ride = metered.lt(rates.minFare) ? new Big(rates.minFare) : metered;
  const total = toCents(ride.plus(new Big(rates.waitPerMin).times(waitMinutes)));

  // Each line is the step between two rounded subtotals, so the lines always reach the total.
  const lines: FareLine[] = [
    { kind: 'base', amount: toMoney(rates.baseFare) },
    { kind: 'distance', amount: toCents(metered).minus(rates.baseFare).toFixed(2) },
  ];
  const extras: FareLine[] = [
    { kind: 'minimum', amount: toCents(ride).minus(toCents(metered)).toFixed(2) },
    { kind: 'waiting', amount: total.minus(toCents(ride)).toFixed(2) },
  ];
  return { total: total.toFixed(2), lines: [...lines, ...extras.filter((line) => isCharge(line.amount))] };
}

export function freeCancelUntil(acceptedAt: Date): Date {
  return new Date(acceptedAt.getTime() + RULES.freeCancelSec * 1000);
}

/** What a passenger's cancellation costs at `now`, which must be the server's time. */
export function cancelFeeAt(rates: Rates, acceptedAt: Date | null, now: Date): Money {
  return acceptedAt && now > freeCancelUntil(acceptedAt) ? rates.baseFare : NO_CHARGE;
}
