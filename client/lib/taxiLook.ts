const LOOKS = ['standard', 'comfort', 'van'] as const;

export type TaxiLook = (typeof LOOKS)[number];

/** The drawing for a taxi type: the one that its id names, or else always the same one of them. */
export function lookOf(taxiTypeId: string): TaxiLook {
  const checksum = [...taxiTypeId].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  return LOOKS.find((look) => taxiTypeId.includes(look)) ?? LOOKS[checksum % LOOKS.length] ?? LOOKS[0];
}
