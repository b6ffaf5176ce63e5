import type { MapStyleElement } from 'react-native-maps';

import type { MapPalette } from '@/constants/mapPalette';

/** The browser map's palette on Google's map, with shops and icons left out so that taxis stand out. */
export function googleStyle(colors: MapPalette): MapStyleElement[] {
  const inks = [
    ['all', 'geometry', colors.land],
    ['all', 'labels.text.fill', colors.streetName],
    ['all', 'labels.text.stroke', colors.halo],
    ['administrative.locality', 'labels.text.fill', colors.placeName],
    ['administrative.neighborhood', 'labels.text.fill', colors.districtName],
    ['landscape.man_made', 'geometry.stroke', colors.buildingEdge],
    ['poi', 'geometry', colors.institution],
    ['poi', 'labels.text.fill', colors.landmarkName],
    ['poi.park', 'geometry', colors.park],
    ['poi.park', 'labels.text.fill', colors.parkName],
    ['road', 'geometry.fill', colors.street],
    ['road', 'geometry.stroke', colors.streetEdge],
    ['road.arterial', 'geometry.fill', colors.avenue],
    ['road.arterial', 'geometry.stroke', colors.avenueEdge],
    ['road.highway', 'geometry.fill', colors.highway],
    ['road.highway', 'geometry.stroke', colors.highwayEdge],
    ['transit.line', 'geometry', colors.rail],
    ['transit.station.airport', 'geometry', colors.airport],
    ['water', 'geometry', colors.water],
  ];
  return [
    ...inks.map(([featureType, elementType, color]) => ({ featureType, elementType, stylers: [{ color }] })),
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
  ];
}
