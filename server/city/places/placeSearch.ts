import type { Place } from '@shared/contract/fields';
import type { LatLng } from '@shared/geo';

import { lowest, metresBetween, type Position, positionAt, toLatLng } from '../geometry';
import { listAt } from '../lists';
import type { Addresses } from './addresses';
import { NameMatcher } from './nameMatch';
import { NAME_KINDS, type PlaceData } from './placeData';
import { type Term, termsOf } from './terms';

interface Hit {
  entry: number;
  house: number | undefined;
  position: Position;
  /** Higher is better. */
  score: number;
}

const MAX_RESULTS = 8;
/** Hits this far behind the best are noise. */
const SCORE_SPREAD = 4;
const WEIGHT = { prominence: 0.6, prominenceOfAddress: 0.1, distance: 0.2, distanceOfCategory: 0.6 };
const HOUSE_SCORE = { exact: 2.6, nextDoor: 1.2, none: -0.8 };
/** Shorter than this, "far" is more likely the start of a name than of "farmacia". */
const MIN_CATEGORY_LETTERS = 5;

export class PlaceSearch {
  private readonly matcher: NameMatcher;

  constructor(
    private readonly places: PlaceData,
    private readonly addresses: Addresses,
  ) {
    this.matcher = new NameMatcher(places);
  }

  search(query: string, near: LatLng): Place[] {
    const terms = termsOf(query, this.places.words);
    const from: Position = [near.lng, near.lat];
    let hits = this.hitsFor(terms, from, 0);
    // "Cardal 3342 apto 5": one word that fits nothing is let go, once enough else is typed.
    if (hits.length === 0 && terms.length > 2) hits = this.hitsFor(terms, from, 1);
    hits.sort((a, b) => b.score - a.score);

    const results = new Map<string, Place>();
    for (const { entry, house, position, score } of hits) {
      if (results.size === MAX_RESULTS || score < hits[0]!.score - SCORE_SPREAD) break;
      const label = house === undefined ? this.places.entryLabel[entry]! : this.addresses.labelOf(house);
      if (!results.has(label)) results.set(label, { label, ...toLatLng(position) });
    }
    return [...results.values()];
  }

  private hitsFor(terms: Term[], from: Position, strays: number): Hit[] {
    const hits: Hit[] = [];
    for (const name of this.candidates(terms)) {
      const match = this.matcher.match(name, terms, strays);
      if (!match) continue;
      const isCategory = this.places.nameKind[name] === NAME_KINDS.category;
      if (isCategory && !this.namesCategory(terms, name)) continue;
      const hit = this.hitAt(this.places.nameEntry[name]!, match.houseNumber);
      const km = metresBetween(from, hit.position) / 1000 || 0;
      hit.score -= match.doubt + Math.log1p(km) * (isCategory ? WEIGHT.distanceOfCategory : WEIGHT.distance);
      hits.push(hit);
    }
    return hits;
  }

  /** The names that hold any telling word of the query. */
  private candidates(terms: Term[]): Set<number> {
    const telling = terms.filter((term) => term.role === 'key' && !term.isNumber && term.text.length > 2);
    const names = new Set<number>();
    for (const { doubts } of telling.length > 0 ? telling : terms) {
      for (const word of doubts.keys()) for (const name of listAt(this.places.wordNames, word)) names.add(name);
    }
    return names;
  }

  private namesCategory(terms: Term[], name: number): boolean {
    const [word] = listAt(this.places.nameWords, name);
    const term = lowest(terms, ({ doubts }) => doubts.get(word!) ?? Infinity);
    return term !== undefined && (term.doubts.get(word!) === 0 || term.text.length >= MIN_CATEGORY_LETTERS);
  }

  private hitAt(entry: number, number: number | undefined): Hit {
    const { entryProminence, entryPositions, housePositions, houseNumber } = this.places;
    const prominence = entryProminence[entry]!;
    const house = number === undefined ? undefined : this.addresses.houseOn(entry, number);
    if (number === undefined || house === undefined) {
      const score = number === undefined ? prominence * WEIGHT.prominence : HOUSE_SCORE.none;
      return { entry, house, position: positionAt(entryPositions, entry), score };
    }
    const gap = Math.abs(houseNumber[house]! - number);
    const fit =
      gap === 0 ? HOUSE_SCORE.exact : Math.max(HOUSE_SCORE.none, HOUSE_SCORE.nextDoor - 0.7 * Math.log10(1 + gap / 10));
    const score = fit + prominence * WEIGHT.prominenceOfAddress;
    return { entry, house, position: positionAt(housePositions, house), score };
  }
}
