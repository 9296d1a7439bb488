import type { DirectoryEntry } from '@/types/source';
import { toUrlSegment } from './pathSegments';
import { readMultistatus } from './readMultistatus';

const DIRECTORY = { url: 'https://nas.test/dav/Trips/', key: 'Trips' };
const COLLECTION = '<d:resourcetype><d:collection/></d:resourcetype>';

function renderPropstat(properties: string, status = '200 OK') {
    return `<d:propstat><d:prop>${properties}</d:prop><d:status>HTTP/1.1 ${status}</d:status></d:propstat>`;
}

function renderResponse(href: string, content = renderPropstat('<d:resourcetype/>')) {
    return `<d:response><d:href>${href}</d:href>${content}</d:response>`;
}

function renderDocument(...responses: string[]) {
    return `<?xml version="1.0"?><d:multistatus xmlns:d="DAV:">${responses.join('')}</d:multistatus>`;
}

const OWN_RESPONSE = renderResponse('/dav/Trips/', renderPropstat(COLLECTION));

function renderFiles(fileCount: number) {
    const hrefs = Array.from({ length: fileCount }, (_, index) => `/dav/Trips/a&amp;${index}.mp4`);
    return renderDocument(OWN_RESPONSE, ...hrefs.map((href) => renderResponse(href)));
}

async function readEntries(xml: string) {
    const entries: DirectoryEntry[] = [];
    await readMultistatus(xml, DIRECTORY, { onPage: (page) => entries.push(...page) });
    return entries;
}

async function readChild(urlSegment: string, content?: string) {
    const xml = renderDocument(OWN_RESPONSE, renderResponse(`/dav/Trips/${urlSegment}`, content));
    const [entry] = await readEntries(xml);
    return entry!;
}

async function readFileKeys(xml: string) {
    return (await readEntries(xml)).map(({ fileKey }) => fileKey);
}

describe('names', () => {
    it.each([
        ['decodes the href exactly once', 'a%2520b.mp4', 'a%20b.mp4'],
        ['keeps a plus sign', 'a+b.mp4', 'a+b.mp4'],
        ['accepts raw brackets', '[a].mp4', '[a].mp4'],
        ['accepts lower-case escapes', '%5ba%5d.mp4', '[a].mp4'],
        ['keeps a numeric name as text', '2024.10/', '2024.10'],
        ['decodes entities exactly once', 'a&amp;amp;b&#39;&#x41;.mp4', "a&amp;b'A.mp4"],
        ['reads CDATA', '<![CDATA[a&amp;b.mp4]]>', 'a&amp;b.mp4'],
        ['keeps surrounding spaces', '%20a.mp4%20', ' a.mp4 '],
        ['keeps the decomposed form', 'e%CC%81.mp4', 'e\u0301.mp4'],
    ])('%s', async (_behaviour, urlSegment, expectedName) => {
        expect(await readChild(urlSegment)).toMatchObject({
            name: expectedName,
            fileKey: `Trips/${expectedName}`,
        });
    });

    it.each([
        ['caf%e9.mp4', 'café.mp4', 'caf%E9.mp4'],
        ['100%.mp4', '100%.mp4', '100%25.mp4'],
        ['a%2Fb.mp4', 'a/b.mp4', 'a%2Fb.mp4'],
        ['%EF%BF%BD.mp4', '\ufffd.mp4', '%EF%BF%BD.mp4'],
    ])('keeps %s addressable', async (urlSegment, expectedName, expectedUrlSegment) => {
        const { name, fileKey } = await readChild(urlSegment);

        expect(name).toBe(expectedName);
        expect(fileKey.split('/').map(toUrlSegment)).toEqual(['Trips', expectedUrlSegment]);
    });
});

describe('hrefs', () => {
    it.each([
        ['an absolute URL of an internal host', 'http://10.0.0.2:8080/dav/Trips'],
        ['a path that a reverse proxy rewrote', '/remote.php/dav/files/viewer/Trips'],
        ['a path in another letter case', '/DAV/trips'],
    ])('accepts %s', async (_description, path) => {
        const xml = renderDocument(renderResponse(`${path}/`), renderResponse(`${path}/a.mp4`));

        expect(await readFileKeys(xml)).toEqual(['Trips/a.mp4']);
    });

    it('omits the directory itself when it comes last, without a slash', async () => {
        const xml = renderDocument(
            renderResponse('/dav/Trips/a.mp4'),
            renderResponse('/dav/Trips'),
        );

        expect(await readFileKeys(xml)).toEqual(['Trips/a.mp4']);
    });

    it.each([
        ['a parent segment', renderResponse('/dav/Trips/%2e%2e/')],
        ['a deeper descendant', renderResponse('/dav/Trips/2024/b.mp4')],
        ['a response without an href', '<d:response/>'],
        ['a comment', '<!-- <d:response> -->'],
        ['a failed resource', renderResponse('/dav/Trips/b', '<d:status>HTTP/1.1 403 </d:status>')],
    ])('skips %s and lists the rest', async (_description, response) => {
        const xml = renderDocument(OWN_RESPONSE, response, renderResponse('/dav/Trips/a.mp4'));

        expect(await readFileKeys(xml)).toEqual(['Trips/a.mp4']);
    });
});

describe('properties', () => {
    it('merges every successful propstat, in any order', async () => {
        const propstats = [
            renderPropstat('<d:getlastmodified/>', '404 Not Found'),
            renderPropstat('<lp1:getcontentlength>5000000000</lp1:getcontentlength>'),
            renderPropstat('<getlastmodified>Tue, 05 Mar 2024 10:00:00 GMT</getlastmodified>'),
            renderPropstat('<d:getcontentlength/>', '404 Not Found'),
        ];

        expect(await readChild('a.mp4', propstats.join(''))).toMatchObject({
            sizeBytes: 5_000_000_000,
            modifiedAt: '2024-03-05T10:00:00.000Z',
        });
    });

    it('takes the type from the collection element, not the extension', async () => {
        expect((await readChild('x.mp4', renderPropstat(COLLECTION))).isDirectory).toBe(true);
    });

    it.each([
        ['Tue, 5 Mar 2024 10:00:00 GMT', '2024-03-05T10:00:00.000Z'],
        ['Tue, 05 Mar 2024 11:00:00 +0100', '2024-03-05T10:00:00.000Z'],
        ['Tue, 05 Mar 2024 10:00:00 UTC', '2024-03-05T10:00:00.000Z'],
        ['2024-03-05T10:00:00Z', '2024-03-05T10:00:00.000Z'],
        ['+275760-09-13T00:00:00Z', null],
        ['unknown', null],
        ['', null],
    ])('reads the date "%s" as %s', async (text, expectedDate) => {
        const propstat = renderPropstat(`<d:getlastmodified>${text}</d:getlastmodified>`);

        expect((await readChild('a.mp4', propstat)).modifiedAt).toBe(expectedDate);
    });

    it.each(['', '-1', '1e3', 'unknown'])('reads the size "%s" as unknown', async (text) => {
        const propstat = renderPropstat(`<d:getcontentlength>${text}</d:getcontentlength>`);

        expect((await readChild('a.mp4', propstat)).sizeBytes).toBeNull();
    });
});

describe('documents', () => {
    it('accepts a byte order mark and CRLF', async () => {
        const xml = `\ufeff\r\n${renderFiles(1).replaceAll('><', '>\r\n<')}\r\n`;

        expect(await readFileKeys(xml)).toEqual(['Trips/a&0.mp4']);
    });

    it.each([
        ['truncated', renderFiles(3).slice(0, -30), 'listingIncomplete'],
        ['HTML', '<!DOCTYPE html><html><body>Sign in</body></html>', 'notWebDav'],
        ['empty', '', 'notWebDav'],
        [
            'missing an end tag',
            renderDocument('<d:response><d:href>/a</d:href>'),
            'invalidResponse',
        ],
        [
            'holding an open script',
            renderDocument('<d:response><script></d:response>'),
            'notWebDav',
        ],
    ])('rejects a body that is %s', async (_description, xml, expectedKind) => {
        await expect(readEntries(xml)).rejects.toMatchObject({ kind: expectedKind });
    });
});

describe('pages', () => {
    it('lets a timer run between pages of 500 entries', async () => {
        const events: (number | string)[] = [];
        setTimeout(() => events.push('timer'));

        await readMultistatus(renderFiles(1200), DIRECTORY, {
            onPage: (page) => events.push(page.length),
        });

        expect(events).toEqual([500, 'timer', 500, 200]);
    });

    it('stops after the current page when the signal aborts', async () => {
        const controller = new AbortController();
        const onPage = jest.fn(() => controller.abort());

        await expect(
            readMultistatus(renderFiles(1200), DIRECTORY, { onPage, signal: controller.signal }),
        ).rejects.toMatchObject({ kind: 'cancelled' });
        expect(onPage).toHaveBeenCalledTimes(1);
    });
});
