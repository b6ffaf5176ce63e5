import type { GeoJSONSource, Map } from 'maplibre-gl';
import { useEffect } from 'react';

import type { LineProps } from '../surfaceProps';
import { useMap } from './mapContext';

function draw(map: Map, kind: LineProps['kind'], coordinates: number[][]): void {
  void map.getSource<GeoJSONSource>(kind)?.setData({ type: 'LineString', coordinates });
}

/** Fills one of the style's line sources. */
export function Line({ kind, points }: LineProps): null {
  const map = useMap();
  // By value, so that a screen's render does not redraw the map.
  const coordinates = JSON.stringify(points.map(({ lat, lng }) => [lng, lat]));
  useEffect(() => draw(map, kind, JSON.parse(coordinates)), [map, kind, coordinates]);
  useEffect(() => () => draw(map, kind, []), [map, kind]);
  return null;
}
