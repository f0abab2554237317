import type {ApiClient} from '../api/apiClient';

/** A URL is valid for 12 hours, and must outlast the longest session. */
const MAX_AGE_MS = 6 * 60 * 60_000;

/** `url` is null while the request is in flight. */
type MediaUrlCache = Map<string, {url: string | null; requestedAtMs: number}>;

const cachesByClient = new WeakMap<ApiClient, MediaUrlCache>();

/** The in-memory cache of prefetched URLs, without its expired entries. */
export function getMediaUrlCache(api: ApiClient): MediaUrlCache {
  const cache: MediaUrlCache = cachesByClient.get(api) ?? new Map();
  cachesByClient.set(api, cache);
  for (const [key, {requestedAtMs}] of cache) {
    if (Date.now() - requestedAtMs >= MAX_AGE_MS) {
      cache.delete(key);
    }
  }
  return cache;
}
