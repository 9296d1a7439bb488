import { fetch } from 'expo/fetch';
import { expoFetch } from './fetch';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

test('sends no cookies, so two accounts on one server share no session', async () => {
    await expoFetch('https://nas.test/', { method: 'PROPFIND', redirect: 'manual' });

    expect(fetch).toHaveBeenCalledWith('https://nas.test/', {
        method: 'PROPFIND',
        redirect: 'manual',
        credentials: 'omit',
    });
});
