/** How often taxis' positions arrive, and so how long each glide to the next one lasts. */
export const REFRESH_MS = { nearbyTaxis: 10_000, trackedTaxi: 5000 } as const;
