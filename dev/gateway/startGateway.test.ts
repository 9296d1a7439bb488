import { startServer } from '../servers/startServer';
import { startGateway } from './startGateway';

let gateway;
let upstream;

beforeEach(async () => {
    gateway = await startGateway({ appConfig: { syncServerUrl: null, oauth: {} } });
    upstream = await startServer((request, response) =>
        response.end(`${request.headers.authorization} ${request.headers.range}`),
    );
});

afterEach(() => Promise.all([gateway.close(), upstream.close()]));

function requestMedia(url, headers) {
    const query = new URLSearchParams({ url, headers: '{"Authorization":"Basic abc"}' });
    return fetch(`${gateway.url}/proxy/media?${query}`, { headers });
}

test("adds the stream's headers to a media element's Range request", async () => {
    const response = await requestMedia(upstream.url, {
        Referer: 'http://localhost:8081/',
        Range: 'bytes=4-',
    });

    expect(await response.text()).toBe('Basic abc bytes=4-');
});

test('refuses a request from a page on another site', async () => {
    const response = await requestMedia(upstream.url, { Referer: 'https://other.test/' });

    expect(response.status).toBe(403);
});

test('does not forward to a host that is not loopback', async () => {
    const requestGateway = globalThis.fetch;
    const forwardedUrls = [];
    jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
        if (String(url).startsWith(gateway.url)) return requestGateway(url, options);
        forwardedUrls.push(url);
        return new Response();
    });

    const response = await requestMedia('https://nas.test/a.mp4', { Referer: gateway.url });

    expect(response.status).toBe(502);
    expect(forwardedUrls).toEqual([]);
    jest.restoreAllMocks();
});
