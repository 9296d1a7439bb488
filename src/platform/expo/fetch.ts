import { fetch } from 'expo/fetch';
import type { Fetch } from '@/platform/fetch';

export const expoFetch: Fetch = (url, options) =>
    fetch(url, {
        ...options,
        // Android would write responses and signed URLs to disk, and serve them to any account.
        // On iOS, plugins/withoutUrlCache.ts removes the cache.
        headers: { ...options?.headers, 'Cache-Control': 'no-store' },
        // One account's session cookie would override another's credentials.
        credentials: 'omit',
    });
