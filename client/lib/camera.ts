import { ZOOM } from '@/constants/mapZoom';
import { type LatLng, shortestTurn } from '@shared/geo';

/** What to show. Without a zoom, the map keeps the one it has. */
export type Subject = { centre: LatLng; zoom?: number } | { fit: readonly LatLng[] };

export interface Viewpoint {
  centre: LatLng;
  zoom?: number;
}

/** The part of the map that nothing covers, in points. */
export interface Frame {
  width: number;
  height: number;
}

export interface CameraMove extends Viewpoint {
  /** `follow` is slow and even, in step with a gliding taxi. */
  pace: 'quick' | 'follow';
}

const WORLD_POINTS = 512;
/** Room for a pin to stand on a point at the frame's edge. */
const MARGIN = 48;
/** How far a followed subject may drift, in points and in zoom, before the camera bothers to move. */
const SLACK = { points: 22, zoom: 0.6 };
const FOLLOWS_UP_TO_ZOOM = 2;

const RADIANS = Math.PI / 180;

/** Web Mercator, in points at zoom 0. Longitude counts from `origin`, so the date line is no edge. */
function project({ lat, lng }: LatLng, origin: number): { x: number; y: number } {
  const scale = WORLD_POINTS / (2 * Math.PI);
  return { x: shortestTurn(origin, lng) * RADIANS * scale, y: Math.asinh(Math.tan(lat * RADIANS)) * scale };
}

function unproject(x: number, y: number, origin: number): LatLng {
  const scale = (2 * Math.PI) / WORLD_POINTS;
  return { lat: Math.atan(Math.sinh(y * scale)) / RADIANS, lng: shortestTurn(0, origin + (x * scale) / RADIANS) };
}

/** Null when there is nothing to fit. */
export function viewpointOf(subject: Subject, frame: Frame): Viewpoint | null {
  if ('centre' in subject) return subject;
  const origin = subject.fit[0]?.lng;
  if (origin === undefined) return null;
  const points = subject.fit.map((point) => project(point, origin));
  const along = (axis: 'x' | 'y', room: number): { middle: number; zoom: number } => {
    const low = points.reduce((least, point) => Math.min(least, point[axis]), Infinity);
    const high = points.reduce((most, point) => Math.max(most, point[axis]), -Infinity);
    return { middle: (low + high) / 2, zoom: Math.log2(Math.max(room - 2 * MARGIN, room / 3) / (high - low)) };
  };
  const [across, up] = [along('x', frame.width), along('y', frame.height)];
  return { centre: unproject(across.middle, up.middle, origin), zoom: Math.min(across.zoom, up.zoom, ZOOM.closestFit) };
}

/** Whether every point lies within `reach` points of the view's centre, across and up. */
function holds(view: Viewpoint, points: readonly LatLng[], reach: Frame): boolean {
  const scale = 2 ** (view.zoom ?? ZOOM.street);
  const centre = project(view.centre, view.centre.lng);
  return points.every((point) => {
    const { x, y } = project(point, view.centre.lng);
    return Math.abs(x) * scale <= reach.width && Math.abs(y - centre.y) * scale <= reach.height;
  });
}

/** The move that keeps up with a moving subject: `shown` itself while that will do, since a still map costs nothing. */
export function follow(shown: CameraMove, subject: Subject, frame: Frame): CameraMove {
  const wanted = viewpointOf(subject, frame);
  if (!wanted) return shown;
  const zoomChange = Math.abs((wanted.zoom ?? 0) - (shown.zoom ?? 0));
  const inset = MARGIN - SLACK.points;
  const isFramed =
    'fit' in subject
      ? holds(shown, subject.fit, { width: frame.width / 2 - inset, height: frame.height / 2 - inset })
      : holds(shown, [subject.centre], { width: SLACK.points, height: SLACK.points });
  if (isFramed && zoomChange < SLACK.zoom) return shown;
  const isNear = zoomChange < FOLLOWS_UP_TO_ZOOM && holds(shown, [wanted.centre], frame);
  return { ...wanted, pace: isNear ? 'follow' : 'quick' };
}
