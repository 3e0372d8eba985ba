const CACHE_NAME = 'audio';

const getCacheUrl = (key) => `/audio-cache/${encodeURIComponent(key)}`;

/** @type {import('../../src/app/services').AudioCache} */
export const audioCache = {
  async getUri(key) {
    const response = await caches.match(getCacheUrl(key), { cacheName: CACHE_NAME });
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async download(key, url) {
    // A `clear()` during the download detaches this cache, which discards the file.
    const cache = await caches.open(CACHE_NAME);
    const response = await fetch(url);
    if (!response.ok) {
      throw new Error(`The download of ${key} answered ${response.status}.`);
    }
    const blob = await response.blob();
    await cache.put(getCacheUrl(key), new Response(blob));
    return URL.createObjectURL(blob);
  },

  async remove(key) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getCacheUrl(key));
  },

  async clear() {
    await caches.delete(CACHE_NAME);
  },
};
