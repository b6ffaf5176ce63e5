export { Line } from './native/Line';
export { PinMarker, TaxiMarker } from './native/markers';
export { Surface } from './native/Surface';
