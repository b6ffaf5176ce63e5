/** Letters that Unicode does not treat as a base letter with an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ħ: 'h',
  ß: 'ss',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  þ: 'th',
};

/** Each title, then the ways it is shortened or otherwise spelt. People drop all of these freely. */
const TITLES = [
  'avenida av avda ave avd',
  'avenue av ave',
  'bulevar bv bvar bvd blvd br boulevard',
  'boulevard bd bv blvd bulevar',
  'calle c cl',
  'camino cno cmno cam',
  'rambla rbla rbl',
  'pasaje psje pje',
  'paseo pso',
  'carretera ctra',
  'ruta rta',
  'continuacion cont',
  'peatonal',
  'general gral gen',
  'doctor dr',
  'doctora dra',
  'ingeniero ing',
  'arquitecto arq',
  'coronel cnel cl',
  'teniente tte',
  'capitan cap',
  'comandante cmte cte',
  'almirante alte',
  'mariscal mcal',
  'sargento sgto',
  'presidente pte pdte pres',
  'profesor prof',
  'profesora prof',
  'maestro mtro',
  'maestra mtra',
  'monsenor mons',
  'presbitero pbro',
  'gobernador gob gdor',
  'brigadier brig',
  'escribano esc',
  'contador cr',
  'don',
  'street st str',
  'road rd',
  'lane ln',
  'drive dr',
  'triq',
  'trejqa',
  'sqaq',
  'vjal',
  'rua',
  'rue',
  'via',
  'strasse str',
];

/** The same for words that a name cannot do without. */
const SHORTENED = [
  'saint st',
  'san sn st',
  'santa sta',
  'santo sto',
  'plaza pza pl',
  'square sq',
  'place pl',
  'parque pque',
  'mount mt',
  'francisco fco',
  'maria ma',
  'nuestra ntra',
  'senora sra',
  'republica rep rca',
  'hospital htal',
  'north n',
  'south s',
  'east e',
  'west w',
  'centre center',
  'center centre',
  'theatre theater',
  'theater theatre',
];

const FILLERS = new Set(
  'de del la las el los y e al a en the of and at s il l ta tal tas tat tax ix is it ir in id iz ic haz hal da do du di le no nro num numero n bis'.split(
    ' ',
  ),
);

const TITLE_WORDS = new Set(TITLES.flatMap((forms) => forms.split(' ')));

const OTHER_FORMS = new Map<string, string[]>();
for (const [full, ...shorts] of [...TITLES, ...SHORTENED].map((forms) => forms.split(' '))) {
  for (const short of shorts) {
    OTHER_FORMS.set(short, [...(OTHER_FORMS.get(short) ?? []), full!, ...shorts]);
    OTHER_FORMS.set(full!, [...(OTHER_FORMS.get(full!) ?? []), short]);
  }
}

export type WordRole = 'filler' | 'title' | 'key';

export function roleOf(word: string): WordRole {
  if (FILLERS.has(word)) return 'filler';
  return TITLE_WORDS.has(word) ? 'title' : 'key';
}

/** "av" for "avenida", and the other way round. */
export function otherFormsOf(word: string): readonly string[] {
  return OTHER_FORMS.get(word) ?? [];
}

/** Text as the words to match on: lower case, with no accents, punctuation or leading zeros. */
export function wordsOf(text: string): string[] {
  const plain = text
    .replace(/[ºª]/g, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}|['’](?=s\b)/gu, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
  return (plain.match(/\p{L}+|\d+/gu) ?? []).map((word) => word.replace(/^0+(?=\d)/, ''));
}

export function isNumber(word: string): boolean {
  return /^\d+$/.test(word);
}

/** Whether one letter added, dropped, changed or swapped with the next turns `typed` into `word`, or into its start. */
export function isOneSlipFrom(typed: string, word: string, mayBeUnfinished: boolean): boolean {
  let same = 0;
  while (same < typed.length && typed[same] === word[same]) same++;
  const restMatches = (typedFrom: number, wordFrom: number): boolean =>
    (mayBeUnfinished || typed.length - typedFrom === word.length - wordFrom) &&
    word.startsWith(typed.slice(typedFrom), wordFrom);
  const isSwap = typed[same] === word[same + 1] && typed[same + 1] === word[same];
  return (
    restMatches(same + 1, same + 1) ||
    restMatches(same, same + 1) ||
    restMatches(same + 1, same) ||
    (isSwap && restMatches(same + 2, same + 2))
  );
}
