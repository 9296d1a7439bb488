import { FileTree } from '@dev/servers/FileTree';
import { renderObjectListing } from '@dev/servers/s3/renderObjectListing';
import { renderMultistatus } from '@dev/servers/webdav/renderMultistatus';
import { createFileTree } from '@test/fixtures/serverProviders';
import fc from 'fast-check';
import english from '@/i18n/locales/en.json';
import { parseObjectListing } from '@/services/sources/s3/parseObjectListing';
import { S3_PRESET_IDS } from '@/services/sources/s3/presets';
import { createS3FormSchema, getS3FormValues } from '@/services/sources/s3/s3Form';
import { SourceError } from '@/services/sources/SourceError';
import { toUrlSegment } from '@/services/sources/webdav/pathSegments';
import { readMultistatus } from '@/services/sources/webdav/readMultistatus';
import { createWebDavFormSchema, getWebDavFormValues } from '@/services/sources/webdav/webDavForm';
import type { S3Config, WebDavConfig } from '@/types/serverConfig';
import type { DirectoryEntry } from '@/types/source';
import { getServerUrl, isLocalHost } from './serverAddress';

const RUN_OPTIONS = { seed: 20270111, numRuns: 2000 };

/** Short strings, made mostly of `fragments`. */
function generateText(fragments: string[]) {
    const fragment = fc.oneof(
        { arbitrary: fc.constantFrom(...fragments), weight: 6 },
        { arbitrary: fc.string({ unit: 'binary', maxLength: 2 }), weight: 1 },
    );
    return fc.array(fragment, { maxLength: 8 }).map((parts) => parts.join(''));
}

const fileName = generateText([...' +#%?&;\'"<>[]!*\\.a', '%20', '&amp;', 'e\u0301', '🎬']).filter(
    (name) => !/^\.{0,2}$|[/\0]/.test(name),
);
const markup = generateText(
    '< > </ /> <a <a> </a> <!-- --> <![CDATA[ ]]> <! [ <? ?> <script> <style = " \' & &#x110000; &#xD800; % .. /'.split(
        ' ',
    ),
);
const address = generateText([
    ...'/:.@#?%\\[] \n\ud800',
    ...'http:// https:// dav:// nas.local 192.168.1.5 example.com :443 %2e %E9 é'.split(' '),
    's3.amazonaws.com',
]);

/** Replaces up to three short ranges of `xml` with markup. */
function generateCorruptions(xml: string) {
    const edit = fc.tuple(fc.nat(xml.length), fc.nat(20), markup);
    return fc
        .array(edit, { minLength: 1, maxLength: 3 })
        .map((edits) =>
            edits.reduce(
                (text, [index, length, insertion]) =>
                    text.slice(0, index) + insertion + text.slice(index + length),
                xml,
            ),
        );
}

function renderWebDavListing(urlSegments: string[]) {
    const file = { sizeBytes: 1, modifiedAt: '2024-03-05T10:00:00Z' };
    const children = urlSegments.map((segment) => ({ href: `/dav/${segment}`, file }));
    return renderMultistatus([{ href: '/dav/' }, ...children]);
}

function renderS3Listing(files: FileTree) {
    return renderObjectListing(files, new URLSearchParams('encoding-type=url&delimiter=/'), 1000);
}

async function readWebDavListing(xml: string) {
    const entries: DirectoryEntry[] = [];
    const directory = { url: 'https://nas.test/dav/', key: '' };
    await readMultistatus(xml, directory, { onPage: (page) => entries.push(...page) });
    return entries;
}

describe.each([
    {
        protocol: 'WebDAV',
        renderListing: (names: string[]) => renderWebDavListing(names.map(encodeURIComponent)),
        readListing: readWebDavListing,
    },
    {
        protocol: 'S3',
        renderListing: (names: string[]) => renderS3Listing(createFileTree(names)),
        readListing: async (xml: string) => parseObjectListing(xml, '').entries,
    },
])('the $protocol listing reader', ({ renderListing, readListing }) => {
    const validXml = renderListing(['a.mp4', 'b.mp4']).trimEnd();

    it('returns any file name unchanged', () =>
        fc.assert(
            fc.asyncProperty(fileName, async (name) => {
                expect(await readListing(renderListing([name]))).toMatchObject([{ name }]);
            }),
            RUN_OPTIONS,
        ));

    it('rejects a listing that is cut at any index', async () => {
        for (let length = 0; length < validXml.length; length++) {
            await expect(readListing(validXml.slice(0, length))).rejects.toThrow(SourceError);
        }
    });

    it('returns entries or a SourceError for corrupt XML', () =>
        fc.assert(
            fc.asyncProperty(generateCorruptions(validXml), async (xml) => {
                const result = await readListing(xml).catch((error) => error);

                expect(Array.isArray(result) || result instanceof SourceError).toBe(true);
            }),
            RUN_OPTIONS,
        ));

    it.each(['<a>', '<', '<!--', '<a b="', '&#', '<![CDATA[', ' xmlns=""', '>\n'])(
        'ends on 100,000 repetitions of %s',
        async (fragment) => {
            const endTagIndex = validXml.lastIndexOf('</');
            const xml =
                validXml.slice(0, endTagIndex) +
                `<b>${fragment.repeat(100_000)}` +
                validXml.slice(endTagIndex);

            await expect(readListing(xml)).rejects.toThrow(SourceError);
        },
    );
});

it('turns any WebDAV href into a key that addresses one child of the directory', () =>
    fc.assert(
        fc.asyncProperty(generateCorruptions(renderWebDavListing(['a', '%2e'])), async (xml) => {
            for (const { fileKey } of await readWebDavListing(xml).catch(() => [])) {
                const url = new URL(`https://nas.test/dav/${toUrlSegment(fileKey)}`);
                expect(url.href).toMatch(/^https:\/\/nas\.test\/dav\/[^/?#]+$/);
            }
        }),
        RUN_OPTIONS,
    ));

describe.each([
    {
        form: 'WebDAV',
        schema: createWebDavFormSchema(null),
        formValues: fc.record({
            url: address,
            username: fc.constant('viewer'),
            password: fc.constant('secret'),
        }),
        reopenForm: (config: unknown) => ({
            ...getWebDavFormValues(config as WebDavConfig),
            password: 'secret',
        }),
    },
    {
        form: 'S3',
        schema: createS3FormSchema(null),
        formValues: fc.record({
            preset: fc.constantFrom(...S3_PRESET_IDS),
            endpoint: address,
            region: fc.oneof(fc.constant(''), address),
            bucket: fc.oneof(fc.constant('videos'), address),
            accessKeyId: fc.constant('key'),
            secretKey: fc.constant('secret'),
            prefix: fc.oneof(fc.constant(''), address),
        }),
        reopenForm: (config: unknown) => ({
            ...getS3FormValues(config as S3Config),
            secretKey: 'secret',
        }),
    },
])('the $form form', ({ schema, formValues, reopenForm }) => {
    function assertForAnyInput(check: (result: ReturnType<typeof schema.safeParse>) => void) {
        const values: fc.Arbitrary<object> = formValues;
        fc.assert(
            fc.property(values, (input) => check(schema.safeParse(input))),
            { ...RUN_OPTIONS, numRuns: 5000 },
        );
    }

    it('has a message for every refusal', () =>
        assertForAnyInput(({ error }) => {
            for (const { message } of error?.issues ?? []) {
                expect(english.serverForm.fieldErrors).toHaveProperty([message]);
            }
        }));

    it('accepts http only for a local host', () =>
        assertForAnyInput(({ data }) => {
            const url = data && getServerUrl(data.config);
            if (url) expect(url.protocol === 'https:' || isLocalHost(url.hostname)).toBe(true);
        }));

    it('saves the same config when the form is opened and saved again', () =>
        assertForAnyInput(({ data }) => {
            if (data) expect(schema.safeParse(reopenForm(data.config)).data).toEqual(data);
        }));
});
