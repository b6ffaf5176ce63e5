type Shape<Texts> = { [Key in keyof Texts]: Texts[Key] extends string ? string : Shape<Texts[Key]> };

/** One area's texts. The compiler refuses a Spanish that lacks a key of the English. */
export function texts<English>(en: English, es: Shape<English>): { en: English; es: Shape<English> } {
  return { en, es };
}
