import { canDrawMap } from '@/lib/canDrawMap';

/** False in a browser without WebGL, and on a phone built without a Google Maps key. */
export function useHasMap(): boolean {
  return canDrawMap();
}
