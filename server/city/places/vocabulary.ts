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

/** Streets named after dates are typed both ways: "8 de Octubre", "Ocho de Octubre". */
const DAYS = `primero dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince dieciseis
  diecisiete dieciocho diecinueve veinte veintiuno veintidos veintitres veinticuatro veinticinco veintiseis veintisiete
  veintiocho veintinueve treinta`.split(/\s+/);

const FILLERS = new Set(
  'de del la las el los y e al a en the of and at s il l ta tal tas tat tax ix is it ir in id iz ic haz hal da do du di le no nro num numero n bis esq esquina corner'.split(
    ' ',
  ),
);

const TITLE_WORDS = new Set(TITLES.flatMap((forms) => forms.split(' ')));

const OTHER_FORMS = new Map(DAYS.map((day, index) => [day, [String(index + 1)]]));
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

/** Whether a word can stand between two streets to mean their corner. */
export function joinsStreets(word: string): boolean {
  return /^(y|e|esq|esquina|con|and|at|corner)$/.test(word);
}

/** "Cardal 3342 apto 5" without the flat, which no map holds and whose number would pass for the house's. */
export function withoutFlat(words: string[]): string[] {
  const flat =
    /(?<=\d.*) (apto|apt|ap|apartamento|apartment|depto|piso|floor|flat|unit|oficina)( \d+)?( [a-z])?(?= |$)/g;
  return words.join(' ').replace(flat, '').split(' ').filter(Boolean);
}
