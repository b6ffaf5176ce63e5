import { sortedIndex } from '../lists';
import { NAME_KINDS, type PlaceData } from './placeData';
import { isTelling, type Term } from './terms';
import { roleOf, type WordRole } from './vocabulary';

export interface NameMatch {
  entry: number;
  /** At most 0 when the whole name was typed exactly, and nothing else. */
  doubt: number;
  /** A number typed with a street that is not part of its name. */
  houseNumber: number | undefined;
  isCategory: boolean;
}

/** For a word of the name that was not typed. */
const LEFT_OUT: Record<WordRole, number> = { filler: 0.04, title: 0.15, key: 0.55 };
/** For a typed word that is neither in the name nor around it. */
const EXTRA: Record<WordRole, number> = { filler: 0.4, title: 0.9, key: 5 };
const DOUBT = {
  partial: 0.35,
  mostLeftOut: 1.3,
  notFromStart: 0.35,
  outOfOrder: 0.5,
  inContext: 0.9,
  moreContext: 0.3,
  titleOffStreet: 1.8,
  extraNumber: 3,
};
const KIND_DOUBTS: Record<number, number> = {
  [NAME_KINDS.main]: 0,
  [NAME_KINDS.other]: 0.2,
  [NAME_KINDS.category]: 1.1,
};
/** The words of a name that have been matched are the bits of one integer. */
const MAX_NAME_WORDS = 30;
/** Shorter than this, "far" is more likely the start of a name than of "farmacia". */
const MIN_CATEGORY_LETTERS = 5;
/** "Calle 4" is the street of that name before it is house 4 on some other Calle. */
const NUMBERED_NAME_CREDIT = 2.2;
const MAX_CANDIDATES = 3000;

export class NameMatcher {
  private readonly roles: WordRole[];

  constructor(private readonly places: PlaceData) {
    this.roles = places.words.map(roleOf);
  }

  /** Every name that the terms fit, with at most `strays` words that have nothing to do with it. */
  matches(terms: readonly Term[], strays: number): NameMatch[] {
    return [...this.candidates(terms)].map((name) => this.match(name, terms, strays)).filter((match) => match !== null);
  }

  /** How far the terms are from the closest of an entry's names. Infinite if they fit none. */
  doubtAbout(entry: number, terms: readonly Term[]): number {
    const { nameEntry } = this.places;
    let least = Infinity;
    for (let name = sortedIndex(nameEntry, entry); nameEntry[name] === entry; name++) {
      const match = this.match(name, terms, 0);
      if (match && match.houseNumber === undefined) least = Math.min(least, match.doubt);
    }
    return least;
  }

  /** The names that hold one of the terms, rarest term first, until there are too many to weigh. */
  private candidates(terms: readonly Term[]): Set<number> {
    const { starts, items } = this.places.wordNames;
    // In "Pasaje B, El Renuevo" the only telling word is the district's, so titles are looked up too.
    const sought = terms.some(isTelling) ? terms.filter((term) => isTelling(term) || term.role === 'title') : terms;
    const byRarity = sought
      .map(({ words }) => ({ words, count: words.reduce((sum, word) => sum + starts[word + 1]! - starts[word]!, 0) }))
      .sort((a, b) => a.count - b.count);
    const names = new Set<number>();
    for (const { words, count } of byRarity) {
      if (names.size > 0 && names.size + count > MAX_CANDIDATES) break;
      for (const word of words) for (let at = starts[word]!; at < starts[word + 1]!; at++) names.add(items[at]!);
    }
    return names;
  }

  private match(name: number, terms: readonly Term[], strays: number): NameMatch | null {
    const { nameWords, nameEntry, nameKind, streetCount } = this.places;
    const first = nameWords.starts[name]!;
    const count = Math.min(MAX_NAME_WORDS, nameWords.starts[name + 1]! - first);
    const entry = nameEntry[name]!;
    const isCategory = nameKind[name] === NAME_KINDS.category;
    let doubt = KIND_DOUBTS[nameKind[name]!]!;
    let houseNumber: number | undefined;
    let hasKeyWord = false;
    let endsInNumber = false;
    let contextPrice = DOUBT.inContext;
    let used = 0;
    let previous = -1;

    for (const term of terms) {
      let best = -1;
      let bestDoubt = Infinity;
      for (let at = 0; at < count; at++) {
        const wordDoubt = used & (1 << at) ? Infinity : term.doubts[nameWords.items[first + at]!]!;
        if (wordDoubt === Infinity || (isCategory && wordDoubt > 0 && term.text.length < MIN_CATEGORY_LETTERS))
          continue;
        const total = wordDoubt + (at < previous ? DOUBT.outOfOrder : 0);
        if (total < bestDoubt) [best, bestDoubt] = [at, total];
      }
      const isUnsure = bestDoubt > DOUBT.inContext;
      if (isUnsure && term.isNumber && houseNumber === undefined && terms.length > 1 && entry < streetCount) {
        houseNumber = Number(term.text);
        continue;
      }
      const contextDoubt = isUnsure ? this.contextDoubt(entry, term) + contextPrice : Infinity;
      if (best >= 0 && bestDoubt <= contextDoubt) {
        used |= 1 << best;
        previous = best;
        doubt += bestDoubt;
        endsInNumber ||= term.isNumber && bestDoubt === 0 && best === count - 1;
        hasKeyWord ||= this.roles[nameWords.items[first + best]!] === 'key';
      } else if (contextDoubt < Infinity) {
        doubt += Math.min(contextDoubt, EXTRA[term.role]);
        // A district of three words is hardly more doubtful than one of one.
        if (term.role === 'key') contextPrice = DOUBT.moreContext;
      } else if (term.isNumber) doubt += DOUBT.extraNumber;
      else if (houseNumber !== undefined && term.text.length === 1) doubt += EXTRA.filler;
      else if (term.role === 'title' && entry >= streetCount) doubt += DOUBT.titleOffStreet;
      else if (term.role !== 'key' || strays-- > 0) doubt += EXTRA[term.role];
      else return null;
    }

    const isWhole = used === (1 << count) - 1;
    if (used === 0 || (houseNumber !== undefined && !hasKeyWord && !isWhole)) return null;
    if (!isWhole) doubt += this.leftOutDoubt(name, count, used);
    else if (endsInNumber && count > 1 && houseNumber === undefined) doubt -= NUMBERED_NAME_CREDIT;
    return { entry, doubt, houseNumber, isCategory };
  }

  private contextDoubt(entry: number, term: Term): number {
    const { starts, items } = this.places.entryContext;
    let least = Infinity;
    for (let at = starts[entry]!; at < starts[entry + 1]!; at++) {
      least = Math.min(least, term.doubts[items[at]!]!);
    }
    return least;
  }

  private leftOutDoubt(name: number, count: number, used: number): number {
    const { nameWords, nameKindWords } = this.places;
    let sum = 0;
    let most = 0;
    for (let at = 0; at < count; at++) {
      if (used & (1 << at)) continue;
      const role = this.roles[nameWords.items[nameWords.starts[name]! + at]!]!;
      // "Terminal" in a bus station's name is dropped as freely as "Avenida" in a street's.
      const isKey = role === 'key' && !(nameKindWords[name]! & (1 << at));
      sum += LEFT_OUT[role === 'key' && !isKey ? 'title' : role];
      if (isKey) most = Math.max(most, DOUBT.partial + (used & ((1 << at) - 1) ? 0 : DOUBT.notFromStart));
    }
    return DOUBT.mostLeftOut * Math.tanh(sum / DOUBT.mostLeftOut) + most;
  }
}
