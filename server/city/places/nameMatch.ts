import { NAME_KINDS, type PlaceData } from './placeData';
import type { Term } from './terms';
import { roleOf, type WordRole } from './words';

export interface NameMatch {
  /** 0 when the whole name was typed exactly, and nothing else. */
  doubt: number;
  /** A typed number that is not part of the name. */
  houseNumber: number | undefined;
}

/** For a word of the name that was not typed. */
const LEFT_OUT: Record<WordRole, number> = { filler: 0.04, title: 0.15, key: 0.55 };
/** For a typed word that is neither in the name nor around it. */
const EXTRA: Record<WordRole, number> = { filler: 0.4, title: 0.9, key: 5 };
const DOUBT = { mostLeftOut: 1.3, notFromStart: 0.35, outOfOrder: 0.5, inContext: 0.9, extraNumber: 2 };
const KIND_DOUBTS = { [NAME_KINDS.main]: 0, [NAME_KINDS.other]: 0.2, [NAME_KINDS.category]: 0.75 };
const MAX_NAME_WORDS = 30;

export class NameMatcher {
  private readonly roles: WordRole[];

  constructor(private readonly places: PlaceData) {
    this.roles = places.words.map(roleOf);
  }

  /** How well the terms fit a name, if they do with at most `strays` words that have nothing to do with it. */
  match(name: number, terms: readonly Term[], strays: number): NameMatch | null {
    const { nameWords, nameEntry, nameKind } = this.places;
    const first = nameWords.starts[name]!;
    const count = Math.min(MAX_NAME_WORDS, nameWords.starts[name + 1]! - first);
    const entry = nameEntry[name]!;
    let doubt = KIND_DOUBTS[nameKind[name] as keyof typeof KIND_DOUBTS];
    let houseNumber: number | undefined;
    let used = 0;
    let previous = -1;

    for (const term of terms) {
      let best = -1;
      let bestDoubt = Infinity;
      for (let at = 0; at < count; at++) {
        if (used & (1 << at)) continue;
        const wordDoubt = term.doubts.get(nameWords.items[first + at]!) ?? Infinity;
        const total = wordDoubt + (at < previous ? DOUBT.outOfOrder : 0);
        if (total < bestDoubt) [best, bestDoubt] = [at, total];
      }
      const isUnsure = bestDoubt > DOUBT.inContext;
      const contextDoubt = isUnsure ? this.contextDoubt(entry, term) : Infinity;
      if (
        isUnsure &&
        term.isNumber &&
        houseNumber === undefined &&
        terms.length > 1 &&
        entry < this.places.streetCount
      ) {
        houseNumber = Number(term.text);
      } else if (best >= 0 && bestDoubt <= contextDoubt) {
        used |= 1 << best;
        previous = best;
        doubt += bestDoubt;
      } else if (contextDoubt < Infinity) doubt += Math.min(contextDoubt, EXTRA[term.role]);
      else if (term.isNumber) doubt += DOUBT.extraNumber;
      else if (term.role !== 'key') doubt += EXTRA[term.role];
      else if (houseNumber !== undefined && term.text.length === 1) doubt += EXTRA.filler;
      else if (strays-- > 0) doubt += EXTRA.key;
      else return null;
    }
    return used === 0 ? null : { doubt: doubt + this.leftOutDoubt(first, count, used), houseNumber };
  }

  private contextDoubt(entry: number, term: Term): number {
    const { starts, items } = this.places.entryContext;
    let least = Infinity;
    for (let at = starts[entry]!; at < starts[entry + 1]!; at++) {
      least = Math.min(least, term.doubts.get(items[at]!) ?? Infinity);
    }
    return least + DOUBT.inContext;
  }

  private leftOutDoubt(first: number, count: number, used: number): number {
    let doubt = 0;
    let missedStart = 0;
    for (let at = 0; at < count; at++) {
      if (used & (1 << at)) continue;
      const role = this.roles[this.places.nameWords.items[first + at]!]!;
      doubt += LEFT_OUT[role];
      if (role === 'key' && (used & ((1 << at) - 1)) === 0) missedStart = DOUBT.notFromStart;
    }
    return DOUBT.mostLeftOut * Math.tanh(doubt / DOUBT.mostLeftOut) + missedStart;
  }
}
