import path from 'node:path';

import { generateSW } from 'workbox-build';

const LARGEST_FILE = 10 * 1024 * 1024;

/** A photo's address never changes its content, which makes photos the one part of the API that is kept. */
const photos = (name: string, maxEntries: number) =>
  ({
    // From the start of the address, or Workbox would not match a backend on another host.
    urlPattern: new RegExp(`^.+/api/photos/\\w+/${name}\\.jpg$`),
    handler: 'CacheFirst',
    options: {
      cacheName: `photos-${name}`,
      expiration: { maxEntries, purgeOnQuotaError: true },
      fetchOptions: { mode: 'cors', credentials: 'omit' },
      // A Wi-Fi login page answers 200 too.
      cacheableResponse: { headers: { 'Content-Type': 'image/jpeg' } },
    },
  }) as const;

/** Adds the worker that holds every file of a web build, so that the app starts without a network. */
export async function addServiceWorker(folder: string) {
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, under which Expo files the fonts and the QR decoder.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: LARGEST_FILE,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|dev)([/?]|$)/],
    runtimeCaching: [photos('thumbnail', 2000), photos('full', 60)],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(`The service worker would be incomplete: ${warnings.join(' ')}`);
}
