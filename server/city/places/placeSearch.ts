import FlatQueue from 'flatqueue';

import type { Place } from '@shared/contract/fields';
import type { LatLng } from '@shared/geo';

import { metresBetween, type Position, positionAt, toLatLng } from '../geometry';
import type { Addresses } from './addresses';
import { cornersOf } from './corners';
import { joinLabel } from './labels';
import { type NameMatch, NameMatcher } from './nameMatch';
import type { PlaceData } from './placeData';
import { isTelling, type Term, termsOf } from './terms';
import { joinsStreets } from './vocabulary';

interface Hit {
  position: Position;
  /** Higher is better. Distance is taken off afterwards. */
  score: number;
  /** Found by its kind rather than its name, so being near matters more. */
  isCategory?: boolean;
  /** Worded only for the few hits that are shown. */
  label(): string;
}

const MAX_RESULTS = 8;
/** Hits this far behind the best are noise. */
const SCORE_SPREAD = 3.5;
const WEIGHT = { prominence: 0.6, prominenceOfAddress: 0.1, distance: 0.2, distanceOfCategory: 0.6 };
const HOUSE_SCORE = { exact: 2.6, nextDoor: 1.2, none: -0.8 };
const CORNER_SCORE = 0.8;
const MAX_CORNER_SPLITS = 5;
const MAX_CORNER_STREETS = 20;

export class PlaceSearch {
  private readonly matcher: NameMatcher;

  constructor(
    private readonly places: PlaceData,
    private readonly addresses: Addresses,
  ) {
    this.matcher = new NameMatcher(places);
  }

  search(query: string, near: LatLng): Place[] {
    const ranked = new FlatQueue<Hit>();
    for (const hit of this.hitsFor(termsOf(query, this.places.words))) {
      const km = metresBetween([near.lng, near.lat], hit.position) / 1000;
      ranked.push(hit, Math.log1p(km) * (hit.isCategory ? WEIGHT.distanceOfCategory : WEIGHT.distance) - hit.score);
    }

    const worst = (ranked.peekValue() ?? 0) + SCORE_SPREAD;
    const results = new Map<string, Place>();
    while (results.size < MAX_RESULTS && (ranked.peekValue() ?? Infinity) <= worst) {
      const hit = ranked.pop()!;
      const label = hit.label();
      if (!results.has(label)) results.set(label, { label, ...toLatLng(hit.position) });
    }
    return [...results.values()];
  }

  private hitsFor(terms: Term[]): Hit[] {
    const hitsWith = (strays: number): Hit[] => this.matcher.matches(terms, strays).map((match) => this.hitOf(match));
    const gaps = [...terms.keys()].slice(1);
    // "Ejido y Colonia". Names hold such joining words too, so each one is tried.
    const joints = gaps.filter((at) => joinsStreets(terms[at]!.text)).slice(0, MAX_CORNER_SPLITS);
    const hits = [...hitsWith(0), ...joints.flatMap((at) => this.cornerHits(terms.slice(0, at), terms.slice(at + 1)))];
    if (hits.length > 0) return hits;
    const splits = gaps.length <= MAX_CORNER_SPLITS ? gaps : [];
    return [
      // "Ejido / Colonia"
      ...splits.flatMap((at) => this.cornerHits(terms.slice(0, at), terms.slice(at))),
      // "Cardal 3342, Uruguay": one word that fits nothing is let go, once enough else is typed.
      ...(terms.length > 2 ? hitsWith(1) : []),
    ];
  }

  private hitOf({ entry, doubt, houseNumber, isCategory }: NameMatch): Hit {
    const { entryProminence, entryPositions, entryLabel, housePositions } = this.places;
    const prominence = entryProminence[entry]!;
    const house = houseNumber === undefined ? undefined : this.addresses.houseOn(entry, houseNumber);
    if (house === undefined) {
      const score = (houseNumber === undefined ? prominence * WEIGHT.prominence : HOUSE_SCORE.none) - doubt;
      return { position: positionAt(entryPositions, entry), score, isCategory, label: () => entryLabel[entry]! };
    }
    const gap = Math.abs(this.places.houseNumber[house]! - houseNumber!);
    const neighbour = Math.max(HOUSE_SCORE.none, HOUSE_SCORE.nextDoor - 0.7 * Math.log10(1 + gap / 10));
    const score = (gap === 0 ? HOUSE_SCORE.exact : neighbour) + prominence * WEIGHT.prominenceOfAddress - doubt;
    return { position: positionAt(housePositions, house), score, label: () => this.addresses.labelOf(house) };
  }

  private cornerHits(first: Term[], crossing: Term[]): Hit[] {
    if (crossing.length === 0 || !first.some((term) => isTelling(term) || term.isNumber)) return [];
    return this.matcher
      .matches(first, 0)
      .filter(({ entry }) => entry < this.places.streetCount)
      .sort((a, b) => a.doubt - b.doubt)
      .slice(0, MAX_CORNER_STREETS)
      .flatMap((street) => this.cornersWith(street, crossing));
  }

  private cornersWith(street: NameMatch, crossing: Term[]): Hit[] {
    const { corners, entryName, entryProminence } = this.places;
    return cornersOf(corners, street.entry).flatMap(({ other, position }) => {
      const doubt = this.matcher.doubtAbout(other, crossing);
      if (doubt === Infinity) return [];
      // "Ejido 1234 esquina Soriano" is the house: the corner only says where to look.
      if (street.houseNumber !== undefined) return this.hitOf({ ...street, doubt: street.doubt + doubt });
      const name = `${entryName[street.entry]} & ${entryName[other]}`;
      return {
        position,
        score: CORNER_SCORE + entryProminence[other]! * WEIGHT.prominenceOfAddress - street.doubt - doubt,
        label: () => joinLabel(name, this.addresses.districtAt(position)),
      };
    });
  }
}
