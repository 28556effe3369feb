// Lets the browser app start offline. It stores the files of one build and nothing else, so never an API reply.
import { clientsClaim } from 'workbox-core';
import { matchPrecache, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope;
/** Written in by the build. */
declare const BUILD_FILES: PrecacheEntry[];

const storedPage = () => matchPrecache('/index.html');

// The page is asked of the server first, so that a new build shows at the very next launch.
const serverThenStoredPage = new NetworkOnly({
  networkTimeoutSeconds: 2,
  plugins: [
    {
      fetchDidSucceed: async ({ response }) => (response.status >= 500 && (await storedPage())) || response,
      handlerDidError: storedPage,
    },
  ],
});

// Under /auth are the server's own pages.
registerRoute(new NavigationRoute(serverThenStoredPage, { denylist: [/^\/auth\//] }));
precacheAndRoute(BUILD_FILES);

void self.skipWaiting();
clientsClaim();
