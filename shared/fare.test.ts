import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { cancelFeeAt, priceRide } from './fare';

const standard = { baseFare: '3.00', perKm: '1.50', minFare: '5.00', waitPerMin: '0.30' };

describe('priceRide', () => {
  it.each([
    [10, 0, '18.00'],
    [20, 0, '33.00'],
    [1.43, 0, '5.15'],
    [1.425, 0, '5.15'],
    [0.5, 0, '5.00'],
    [0.5, 10, '8.00'],
  ])('prices %s km with %s min of waiting at %s', (km, wait, total) => {
    expect(priceRide(standard, km, wait).total).toBe(total);
  });

  it('shows the top-up to the minimum before the waiting', () => {
    expect(priceRide(standard, 0.5, 10).lines).toEqual([
      { kind: 'base', amount: '3.00' },
      { kind: 'distance', amount: '0.75' },
      { kind: 'minimum', amount: '1.25' },
      { kind: 'waiting', amount: '3.00' },
    ]);
  });

  it('gives lines that add up to the total for any rates, distance and wait', () => {
    const hundredths = (max: number) => fc.nat(max * 100).map((n) => n / 100);
    const money = hundredths(500).map((amount) => amount.toFixed(2));
    const rates = fc.record({ baseFare: money, perKm: money, minFare: money, waitPerMin: money });
    fc.assert(
      fc.property(rates, fc.double({ min: 0, max: 400, noNaN: true }), hundredths(240), (someRates, km, wait) => {
        const { total, lines } = priceRide(someRates, km, wait);
        expect(lines.reduce((sum, line) => sum.plus(line.amount), new Big(0)).toFixed(2)).toBe(total);
        expect(lines.filter((line) => line.amount.startsWith('-'))).toEqual([]);
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});

describe('cancelFeeAt', () => {
  const acceptedAt = new Date('2027-01-01T10:00:00Z');

  it('is free up to and including 120 s after acceptance, then the base fare', () => {
    expect(cancelFeeAt(standard, acceptedAt, new Date('2027-01-01T10:02:00Z'))).toBe('0.00');
    expect(cancelFeeAt(standard, acceptedAt, new Date('2027-01-01T10:02:01Z'))).toBe('3.00');
  });

  it('is free while no driver has accepted', () => {
    expect(cancelFeeAt(standard, null, acceptedAt)).toBe('0.00');
  });
});
