import type { LatLng } from '@shared/geo';

import { lowest, metresBetween, middleOf, type Position, toLatLng } from './geometry';
import type { Shape } from './osm/shapes';
import { settlementKindOf } from './places/categories';
import type { KerbFinder } from './roads/kerbs';

const USUAL_POPULATION = { city: 100_000, town: 10_000, district: 1000 };

function populationOf({ tags }: Shape): number {
  return parseInt(tags.population?.replace(/[ ,.]/g, '') ?? '', 10) || USUAL_POPULATION[settlementKindOf(tags)!];
}

/** The extract's chief town, on a road. `roadPoints` are those of its main network. */
export function findTownCentre(
  shapes: readonly Shape[],
  roadPoints: readonly Position[],
  kerbNear: (point: LatLng) => ReturnType<KerbFinder['nearest']>,
): { name: string | undefined; centre: LatLng } {
  const towns = shapes.filter(({ tags, middle }) => tags.name && settlementKindOf(tags) && kerbNear(toLatLng(middle)));
  const isCapital = ({ tags }: Shape): boolean => tags.capital === 'yes' || tags.capital === '2';
  const chief = lowest(towns, (town) => -populationOf(town) * (isCapital(town) ? 20 : 1));

  const middle = chief?.middle ?? middleOf(roadPoints);
  const onRoad = toLatLng(lowest(roadPoints, (point) => metresBetween(point, middle))!);
  const { lat, lng } = kerbNear(toLatLng(middle)) ?? kerbNear(onRoad) ?? onRoad;

  // Where no town outweighs the rest, the extract is of a small country rather than of a city.
  const everyone = towns.reduce((sum, town) => sum + populationOf(town), 0);
  const country = shapes.find(({ tags }) => tags.place === 'country');
  const namesake = chief && populationOf(chief) > everyone / 4 ? chief : (country ?? chief);
  return { name: namesake?.tags.name, centre: { lat, lng } };
}
