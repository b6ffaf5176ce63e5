export { Line } from './web/Line';
export { PinMarker, TaxiMarker } from './web/markers';
export { Surface } from './web/Surface';
