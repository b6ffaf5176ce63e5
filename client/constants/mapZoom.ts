/** In MapLibre's scale, where the world is 512 points wide at zoom 0. Google's is one higher. */
export const ZOOM = { min: 8, neighbourhood: 14, street: 15, closestFit: 16, doorstep: 17, max: 18.5 } as const;
