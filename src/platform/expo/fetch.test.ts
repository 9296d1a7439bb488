import { fetch } from 'expo/fetch';
import { expoFetch } from './fetch';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

test('sends no cookies, so two accounts on one server share no session', async () => {
    await expoFetch('https://nas.test/', { method: 'PROPFIND', redirect: 'manual' });

    expect(fetch).toHaveBeenLastCalledWith(
        'https://nas.test/',
        expect.objectContaining({ method: 'PROPFIND', redirect: 'manual', credentials: 'omit' }),
    );
});

test('keeps the response out of the HTTP cache', async () => {
    await expoFetch('https://nas.test/', { headers: { Depth: '1' } });

    expect(fetch).toHaveBeenLastCalledWith(
        'https://nas.test/',
        expect.objectContaining({ headers: { Depth: '1', 'Cache-Control': 'no-store' } }),
    );
});
