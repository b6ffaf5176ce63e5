import { skipToken } from '@reduxjs/toolkit/query';

import { journeyQueries } from '@/store/journeyQueries';
import type { PaymentMethod } from '@shared/contract/fields';
import type { NearbyTaxi, TaxiType } from '@shared/contract/fleet';
import type { Booking, Quote } from '@shared/contract/trips';
import type { Money } from '@shared/fare';

import { useConfig, useTaxiTypes } from './useCatalogue';
import type { Ends } from './useEnds';
import { useNearby } from './useNearby';
import { useAppSelector } from './useStore';

/** More would bury the route. */
const TAXIS_SHOWN = 3;

export interface TaxiOption {
  type: TaxiType;
  /** Missing until this very journey has been priced. */
  estFare?: Money;
  /** Null with no taxi of the type near. */
  etaMin?: number | null;
}

export interface Offer {
  quote: Quote | undefined;
  /** The nearest few of the chosen type. */
  taxis: NearbyTaxi[] | undefined;
  /** Null until the taxi types are known. */
  options: TaxiOption[] | null;
  chosen: TaxiOption | undefined;
  paymentMethod: PaymentMethod;
  /** What Request sends: exactly what the sheet shows. Null while that has no sure price. */
  booking: Booking | null;
  isPricing: boolean;
  error: unknown;
  reprice: () => void;
}

/** The draft with its defaults filled in, priced by the server. */
export function useOffer({ pickup, drop }: Ends): Offer {
  const draft = useAppSelector((state) => state.draft);
  const usualMethod = useAppSelector((state) => state.profile?.defaultPayment ?? 'cash');
  const paymentMethod = useConfig()?.card ? (draft.paymentMethod ?? usualMethod) : 'cash';
  const { roundTrip } = draft;
  const journey = pickup && drop && { pickup, drop, roundTrip, waitMinutes: roundTrip ? draft.waitMinutes : 0 };
  const { currentData: quote, error, isFetching, refetch } = journeyQueries.useQuoteQuery(journey ?? skipToken);

  // Taxis move while the sheet is open, so their times are kept fresh. The fares stand until Request.
  const nearby = useNearby(pickup && { lat: pickup.lat, lng: pickup.lng }).found;

  const optionFor = (type: TaxiType): TaxiOption => {
    const isOfType = ({ taxiTypeId }: { taxiTypeId: string }): boolean => taxiTypeId === type.id;
    const priced = quote?.options.find(isOfType);
    return { type, estFare: priced?.estFare, etaMin: (nearby?.types.find(isOfType) ?? priced)?.etaMin };
  };
  const options = useTaxiTypes()?.map(optionFor) ?? null;
  const chosen = options?.find(({ type }) => type.id === draft.taxiTypeId) ?? options?.[0];
  const isSure = journey && chosen?.estFare && !isFetching && !error;

  return {
    quote,
    taxis: nearby?.drivers.filter(({ taxiTypeId }) => taxiTypeId === chosen?.type.id).slice(0, TAXIS_SHOWN),
    options,
    chosen,
    paymentMethod,
    booking: isSure ? { ...journey, taxiTypeId: chosen.type.id, paymentMethod, expectedFare: chosen.estFare } : null,
    isPricing: isFetching,
    error: isFetching ? undefined : error,
    reprice: refetch,
  };
}
