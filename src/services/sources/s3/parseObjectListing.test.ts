import { parseObjectListing } from './parseObjectListing';

const URL_ENCODING = '<EncodingType>url</EncodingType>';

function renderListing(...elements: string[]) {
    return `<?xml version="1.0"?><ListBucketResult xmlns="s3">${elements.join('')}</ListBucketResult>`;
}

function renderObject(key: string) {
    return `<Contents><Key>${key}</Key></Contents>`;
}

it.each([
    ['a+b.mp4', URL_ENCODING, 'a b.mp4'],
    ['a%20b.mp4', URL_ENCODING, 'a b.mp4'],
    ['a%2Bb%2520.mp4', URL_ENCODING, 'a+b%20.mp4'],
    [' a+b%20&amp;.mp4', '', ' a+b%20&.mp4'],
    ['007', '', '007'],
])('reads the key %s with "%s" as %s', (key, encodingElement, expectedName) => {
    const { entries } = parseObjectListing(renderListing(renderObject(key), encodingElement), '');

    expect(entries).toMatchObject([{ name: expectedName, fileKey: expectedName }]);
});

it.each([
    ['a directory marker', 'family/Trips/'],
    ["the prefix's own marker", 'family/'],
    ['a key outside the prefix', 'family-2/a.mp4'],
    ['a key that no URL can address', 'family/../a.mp4'],
    ['a key that is not UTF-8', 'family/%E9.mp4'],
])('skips %s and lists the rest', (_description, key) => {
    const xml = renderListing(URL_ENCODING, renderObject(key), renderObject('family/b.mp4'));

    expect(parseObjectListing(xml, 'family/').entries).toMatchObject([{ fileKey: 'b.mp4' }]);
});

it('names a directory with an empty name "/"', () => {
    const xml = renderListing('<CommonPrefixes><Prefix>Trips//</Prefix></CommonPrefixes>');

    expect(parseObjectListing(xml, '').entries).toMatchObject([{ name: '/', fileKey: 'Trips//' }]);
});

it('leaves the continuation token undecoded', () => {
    const xml = renderListing(
        URL_ENCODING,
        '<IsTruncated>true</IsTruncated><NextContinuationToken>a+%20</NextContinuationToken>',
    );

    expect(parseObjectListing(xml, '').continuationToken).toBe('a+%20');
});

it.each([
    [renderListing(renderObject('a.mp4')).slice(0, -5), 'listingIncomplete'],
    ['<!DOCTYPE html><html><body>Console</body></html>', 'wrongEndpoint'],
    ['<ListAllMyBucketsResult></ListAllMyBucketsResult>', 'wrongEndpoint'],
])('rejects %s as %s', (xml, kind) => {
    expect(() => parseObjectListing(xml, '')).toThrow(expect.objectContaining({ kind }));
});
