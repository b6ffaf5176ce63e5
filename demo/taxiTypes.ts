import type { TaxiType } from '@shared/contract/fleet';

const inDollars = { currency: 'USD', active: true };

// prettier-ignore
export const DEMO_TAXI_TYPES: readonly TaxiType[] = [
  { id: 'standard', name: 'Standard', seats: 4, baseFare: '3.00', perKm: '1.50', minFare: '5.00', waitPerMin: '0.30', ...inDollars },
  { id: 'comfort', name: 'Comfort', seats: 4, baseFare: '4.00', perKm: '1.90', minFare: '7.00', waitPerMin: '0.40', ...inDollars },
  { id: 'van', name: 'Van', seats: 7, baseFare: '5.00', perKm: '2.30', minFare: '9.00', waitPerMin: '0.50', ...inDollars },
];
