import { presignUrl, signRequest } from './signRequest';

/** The placeholder key pair and inputs of the examples in the Amazon S3 API reference. */
const CONTEXT = {
    accessKeyId: 'AKIAIOSFODNN7EXAMPLE',
    secretKey: 'wJalrXUtnFEMI/K7MDENG/bPxRfiCYEXAMPLEKEY',
    region: 'us-east-1',
    timeMs: Date.parse('2013-05-24T00:00:00Z'),
};
const ORIGIN = 'https://examplebucket.s3.amazonaws.com';

it("matches AWS's presigned URL example", () => {
    expect(presignUrl({ origin: ORIGIN, path: '/test.txt', query: {} }, CONTEXT, 86_400)).toBe(
        `${ORIGIN}/test.txt?X-Amz-Algorithm=AWS4-HMAC-SHA256` +
            '&X-Amz-Credential=AKIAIOSFODNN7EXAMPLE%2F20130524%2Fus-east-1%2Fs3%2Faws4_request' +
            '&X-Amz-Date=20130524T000000Z&X-Amz-Expires=86400&X-Amz-SignedHeaders=host' +
            '&X-Amz-Signature=aeeed9bbccd4d02ee5c0109b86d86835f995330da4c265957d157751f604d404',
    );
});

it.each([
    [
        { prefix: 'J', 'max-keys': '2' },
        '34b48302e7b5fa45bde8084f4b7868a86f0a534bc59db6670ed5711ef69dc6f7',
    ],
    [{ lifecycle: '' }, 'fea454ca298b7da1c68078a5d1bdbfbbe0d65c699e0f91ac7a200a0136783543'],
])("matches AWS's header example for the query %j", (query, expectedSignature) => {
    const { headers } = signRequest({ origin: ORIGIN, path: '/', query }, CONTEXT);

    expect(headers.Authorization).toBe(
        'AWS4-HMAC-SHA256 Credential=AKIAIOSFODNN7EXAMPLE/20130524/us-east-1/s3/aws4_request, ' +
            `SignedHeaders=host;x-amz-content-sha256;x-amz-date, Signature=${expectedSignature}`,
    );
});

it('encodes the marks that encodeURIComponent leaves', () => {
    const request = { origin: ORIGIN, path: "/a/!'()* +", query: { prefix: "!'()* /" } };

    expect(signRequest(request, CONTEXT).url).toBe(
        `${ORIGIN}/a/%21%27%28%29%2A%20%2B?prefix=%21%27%28%29%2A%20%2F`,
    );
});

it.each([
    ['https://S3.Example.test:443/', 'https://s3.example.test'],
    ['http://192.168.1.5:9000', 'http://192.168.1.5:9000'],
    ['https://s3.example.test:80', 'https://s3.example.test:80'],
])('signs the endpoint %s as %s', (origin, expectedOrigin) => {
    const signed = signRequest({ origin, path: '/', query: {} }, CONTEXT);

    expect(signed.url).toBe(`${expectedOrigin}/?`);
    expect(signed).toEqual(signRequest({ origin: expectedOrigin, path: '/', query: {} }, CONTEXT));
});
