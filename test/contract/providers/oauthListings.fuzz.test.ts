import { OAUTH_PROVIDERS } from '@test/fixtures/connectProvider';
import { createScriptedProvider, respondInOrder } from '@test/fixtures/createScriptedProvider';
import { cloneDeep } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';

import { SourceError } from '@/services/sources/SourceError';
import type { DirectoryEntry, OAuthProviderId } from '@/types/source';

const RUN_OPTIONS = { seed: 20270111, numRuns: 250 };
const MODIFIED_AT = '2026-03-02T11:30:00Z';
const DIRECTORY_KEY = 'disk:/Trips';

/** A valid page with `itemCount` files, which leads to `cursor` when that is given. */
const PAGE_FACTORIES: Record<OAuthProviderId, (itemCount: number, cursor?: string) => object> = {
    gdrive: (itemCount, cursor) => ({
        nextPageToken: cursor,
        files: Array.from({ length: itemCount }, (_, index) => ({
            id: `vid${index}`,
            name: 'a.mp4',
            mimeType: 'video/mp4',
            size: '7',
            modifiedTime: MODIFIED_AT,
            resourceKey: '0-key',
            videoMediaMetadata: { durationMillis: '61500' },
        })),
    }),
    onedrive: (itemCount, cursor) => ({
        '@odata.nextLink': cursor && `https://graph.microsoft.com/v1.0/next?$skiptoken=${cursor}`,
        value: Array.from({ length: itemCount }, (_, index) => ({
            id: `D1!${index}`,
            name: 'a.mp4',
            size: 7,
            lastModifiedDateTime: MODIFIED_AT,
            file: {},
            video: { duration: 61_500 },
            parentReference: { driveId: 'd1' },
        })),
    }),
    dropbox: (itemCount, cursor) => ({
        cursor: cursor ?? 'last',
        has_more: cursor !== undefined,
        entries: Array.from({ length: itemCount }, (_, index) => ({
            '.tag': 'file',
            id: `id:vid${index}`,
            name: 'a.mp4',
            size: 7,
            server_modified: MODIFIED_AT,
        })),
    }),
    yandex: (itemCount, cursor) => ({
        type: 'dir',
        _embedded: {
            limit: 2,
            total: cursor ? Number.MAX_SAFE_INTEGER : itemCount,
            items: Array.from({ length: itemCount }, (_, index) => ({
                type: 'file',
                name: 'a.mp4',
                path: `disk:/Trips/${index}.mp4`,
                size: 7,
                modified: MODIFIED_AT,
            })),
        },
    }),
};

const fieldValues = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
    fc.constantFrom(undefined, '', -1, 1.5, 1e300, '1e3', '9'.repeat(30), '+275760-09-13', '../..'),
);

function listFieldPaths(value: unknown, path: string[] = []): string[][] {
    if (typeof value !== 'object' || value === null) return [];
    return Object.entries(value).flatMap(([key, child]) => [
        [...path, key],
        ...listFieldPaths(child, [...path, key]),
    ]);
}

function isCountOrNull(value: number | null) {
    return value === null || (Number.isSafeInteger(value) && value >= 0);
}

function isWellFormed(entry: DirectoryEntry) {
    return (
        typeof entry.name === 'string' &&
        entry.fileKey.length > 0 &&
        isCountOrNull(entry.sizeBytes) &&
        isCountOrNull(entry.durationMs) &&
        (entry.modifiedAt === null || /^\d{4}-.*Z$/.test(entry.modifiedAt))
    );
}

async function expectEntriesOrSourceError(listing: Promise<DirectoryEntry[]>) {
    const result = await listing.catch((error: unknown) => error);
    if (Array.isArray(result)) expect(result.filter((entry) => !isWellFormed(entry))).toEqual([]);
    else expect(result).toBeInstanceOf(SourceError);
}

describe.each(OAUTH_PROVIDERS)('%s', (providerId) => {
    const createPage = PAGE_FACTORIES[providerId];

    function listResponses(...responses: Parameters<typeof respondInOrder>) {
        const { listEntries } = createScriptedProvider(providerId, respondInOrder(...responses));
        return listEntries(DIRECTORY_KEY);
    }

    test('reads the unmodified page', async () => {
        expect(await listResponses({ body: createPage(2) })).toHaveLength(2);
    });

    test('gives well-formed entries or a SourceError for a page with replaced fields', async () => {
        const page = createPage(2);
        const mutation = fc.tuple(fc.constantFrom(...listFieldPaths(page)), fieldValues);

        await fc.assert(
            fc.asyncProperty(fc.array(mutation, { minLength: 1, maxLength: 3 }), (mutations) => {
                const body = cloneDeep(page);
                for (const [path, value] of mutations) set(body, path, cloneDeep(value));
                return expectEntriesOrSourceError(listResponses({ body }, { body: createPage(0) }));
            }),
            RUN_OPTIONS,
        );
    });

    test('rejects every truncated page', async () => {
        const text = JSON.stringify(createPage(1));

        for (let length = 0; length < text.length; length++) {
            await expect(listResponses({ body: text.slice(0, length) })).rejects.toMatchObject({
                kind: 'invalidResponse',
            });
        }
    });

    test('rejects any error body with a SourceError', async () => {
        const body = fc.oneof(fieldValues, fc.record({ error: fieldValues }));

        await fc.assert(
            fc.asyncProperty(
                fc.record({ status: fc.integer({ min: 400, max: 599 }), body }),
                (response) => expect(listResponses(response)).rejects.toBeInstanceOf(SourceError),
            ),
            RUN_OPTIONS,
        );
    });

    test.each([
        ['one page repeats', () => createPage(2, 'same')],
        ['empty pages never end', (pageIndex: number) => createPage(0, `page-${pageIndex}`)],
        ['new cursors repeat the items', (pageIndex: number) => createPage(2, `page-${pageIndex}`)],
    ])('stops paging when %s', async (_description, getBody) => {
        const { listEntries, requests } = createScriptedProvider(providerId, () => ({
            body: getBody(requests.length),
        }));

        await expect(listEntries(DIRECTORY_KEY)).rejects.toMatchObject({
            kind: 'listingIncomplete',
        });
        expect(requests.length).toBeLessThan(110);
    });
});
