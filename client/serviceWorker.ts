/** Lets a browser open the app with no connection. The server is always asked first, so no page is ever stale. */
import { getCacheKeyForURL, matchPrecache, precache, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute, setCatchHandler } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

/** Filled in by the build. */
declare const APP_FILES: PrecacheEntry[];

const APP_PAGES = /^\/(app\b|\?|$)/;

precache(APP_FILES);
registerRoute(new NavigationRoute(new NetworkOnly(), { allowlist: [APP_PAGES] }));
registerRoute(({ url }) => getCacheKeyForURL(url.href), new NetworkOnly());
setCatchHandler(
  async ({ request }) =>
    (await matchPrecache(request.mode === 'navigate' ? '/index.html' : request.url)) ?? Response.error(),
);
