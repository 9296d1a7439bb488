import { fetch } from 'expo/fetch';
import type { Fetch } from '@/platform/fetch';

/** Cookies stay off, because one account's session cookie would override another's credentials. */
export const expoFetch: Fetch = (url, options) => fetch(url, { ...options, credentials: 'omit' });
