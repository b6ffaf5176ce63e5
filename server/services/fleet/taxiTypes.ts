import { asc, eq } from 'drizzle-orm';

import type { TaxiType } from '@shared/contract/fleet';

import { taxiTypes } from '../../db/schema/fleet';
import { Refusal } from '../../refusal';
import { inBatches } from '../batches';
import type { Context } from '../context';

export interface TaxiTypes {
  listActive(): Promise<TaxiType[]>;
  put(taxiType: TaxiType): Promise<TaxiType>;
}

export function unknownTaxiType(): Refusal {
  return new Refusal(422, 'unknown_taxi_type', {
    en: 'That taxi type is not available. Choose another.',
    es: 'Ese tipo de taxi no está disponible. Elige otro.',
  });
}

export function createTaxiTypes({ db }: Context): TaxiTypes {
  const active = db
    .select()
    .from(taxiTypes)
    .where(eq(taxiTypes.active, true))
    .orderBy(asc(taxiTypes.perKm), asc(taxiTypes.id))
    .prepare('active_taxi_types');

  return {
    listActive: inBatches<void, TaxiType[]>(() => active.execute()),
    async put(taxiType) {
      await db.insert(taxiTypes).values(taxiType).onConflictDoUpdate({ target: taxiTypes.id, set: taxiType });
      return taxiType;
    },
  };
}
