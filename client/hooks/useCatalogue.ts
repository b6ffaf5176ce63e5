import { lookOf, type TaxiLook } from '@/lib/taxiLook';
import { catalogueApi } from '@/store/catalogue';
import type { TaxiType } from '@shared/contract/fleet';
import type { Config } from '@shared/contract/service';

import { useAppSelector } from './useStore';

const FRESH_FOR_SEC = 60;

/** Null until first heard. */
export function useConfig(): Config | null {
  catalogueApi.endpoints.config.useQuerySubscription();
  return useAppSelector((state) => state.catalogue.config);
}

/** Null until first heard. */
export function useTaxiTypes(): TaxiType[] | null {
  catalogueApi.endpoints.taxiTypes.useQuerySubscription(undefined, {
    refetchOnMountOrArgChange: FRESH_FOR_SEC,
    refetchOnFocus: true,
  });
  return useAppSelector((state) => state.catalogue.taxiTypes);
}

export function useTaxiLook(taxiTypeId: string): TaxiLook {
  return useAppSelector((state) => lookOf(taxiTypeId, state.catalogue.taxiTypes ?? []));
}
