import path from 'node:path';
import { setImmediate } from 'node:timers/promises';

import type { Bounds, LatLng } from '@shared/geo';

import { CityFileError } from './cityFileError';
import { boundsOf, type Position, positionAt, toLatLng } from './geometry';
import { readExtract } from './osm/readExtract';
import { shapesOf } from './osm/shapes';
import { buildPlaceData, type PlaceData } from './places/placeData';
import { KerbFinder } from './roads/kerbs';
import { buildRoadData, type RoadData } from './roads/roadData';
import { ServiceArea } from './serviceArea';
import { drawingsOf } from './tiles/drawings';
import { buildTileData, type TileData } from './tiles/tileData';
import { findTownCentre } from './townCentre';
import { seaOf } from './water/sea';
import { buildWaterData, isWater, type WaterData } from './water/waters';

/** Raise this with any change to what is built, so that caches and browsers' tiles are replaced. */
export const CITY_FORMAT = 5;

/** All that is kept of an extract: mostly typed arrays, which load in one read. */
export interface CityData {
  name: string;
  centre: LatLng;
  bounds: Bounds;
  roads: RoadData;
  water: WaterData;
  places: PlaceData;
  tiles: TileData;
}

/** About a kilometre: as far from a road as a taxi can be called. */
const BOUNDS_MARGIN_DEGREES = 0.01;
const STEPS = 4;

export async function buildCity(file: string, onProgress?: (step: string) => void): Promise<CityData> {
  let stepsBegun = 0;
  async function begin(step: string): Promise<void> {
    onProgress?.(`${step} (${++stepsBegun} of ${STEPS})`);
    // Lets the message out before a long stretch of work.
    await setImmediate();
  }

  await begin(`Reading ${path.basename(file)}`);
  const extract = await readExtract(file);

  await begin('Joining up the roads');
  const roads = buildRoadData(extract);
  if (!roads) throw new CityFileError('no_roads', file);
  const shapes = shapesOf(extract);
  const kerbs = new KerbFinder(roads);
  const roadPoints = Array.from(roads.pointLink, (_, point): Position => positionAt(roads.points, point));
  const isMain = (link: number): boolean => roads.linkNetwork[link] === 0;
  const mainPoints = roadPoints.filter((_, point) => isMain(roads.pointLink[point]!));
  const town = findTownCentre(shapes, mainPoints, (point) => kerbs.nearest(point, isMain));
  const name = town.name ?? path.basename(file).replace(/(-latest)?(\.osm)?\.pbf$/, '');

  await begin('Indexing addresses and places');
  const lakes = shapes.flatMap(({ tags, polygons }) => (polygons && isWater(tags) ? polygons : []));
  const waters = [...seaOf(shapes, [town.centre.lng, town.centre.lat]), ...lakes];
  const water = buildWaterData(waters);
  const area = new ServiceArea(roads, water);
  const places = buildPlaceData(shapes, {
    cityName: name,
    isServed: (point) => area.kerbFor(toLatLng(point)) !== null,
    streetNear: (point, except) => area.streetNear(toLatLng(point), except),
  });

  await begin('Drawing the map');
  const tiles = buildTileData(drawingsOf(shapes, waters));
  return {
    name,
    centre: town.centre,
    bounds: boundsOf(roadPoints, BOUNDS_MARGIN_DEGREES),
    roads,
    water,
    places,
    tiles,
  };
}
