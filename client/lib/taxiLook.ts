import type { TaxiType } from '@shared/contract/fleet';

const LOOKS = ['standard', 'comfort', 'eco', 'premium', 'compact', 'van'] as const;
const CAR_SEATS = 5;

export type TaxiLook = (typeof LOOKS)[number];

/** The drawing for a taxi type: the one that its id names, or else one that none of the firm's other types has. */
export function lookOf(taxiTypeId: string, types: Pick<TaxiType, 'id' | 'seats'>[]): TaxiLook {
  const named = (id: string): TaxiLook | undefined => LOOKS.find((look) => look === id);
  const free = LOOKS.filter((look) => !types.some(({ id }) => id === look));
  for (const { id, seats } of types.filter((type) => !named(type.id))) {
    const look = seats > CAR_SEATS && free.includes('van') ? free.pop() : free.shift();
    if (id === taxiTypeId && look) return look;
  }
  return named(taxiTypeId) ?? 'standard';
}
