import { inspect } from 'node:util';
import {
    connectProvider,
    createFileTree,
    findEntry,
    listEntries,
    readFileText,
    REMOTE_PROVIDERS,
} from '@test/fixtures/connectProvider';

const SECRET_FIELD_PATTERN = /"(?:password|secretKey|accessToken|refreshToken)":"([^"]+)"/g;

/** Answers with the request's own URL and headers, as a debugging proxy might. */
const echoRequest = (status) => (request, response) =>
    response
        .status(status)
        .json({ error: { message: request.originalUrl }, headers: request.headers });

const FAILURES = [
    ['a dropped connection', (request) => request.socket.destroy()],
    ['a 400', echoRequest(400)],
    ['a 401', echoRequest(401)],
    ['a 403', echoRequest(403)],
];

describe.each(REMOTE_PROVIDERS)('%s', (provider) => {
    test.each(FAILURES)(
        'the errors after %s hold no credential or URL',
        async (_name, interceptor) => {
            const account = await connectProvider(provider, createFileTree(['a.mp4']));
            const { fileKey } = await findEntry(account, 'a.mp4');
            const storedText = [...account.app.platform.secureStore.values.values()].join();
            const secrets = [...storedText.matchAll(SECRET_FIELD_PATTERN)].map(
                ([, value]) => value,
            );
            account.server.setInterceptor(interceptor);

            const results = await Promise.allSettled([
                listEntries(account),
                readFileText(account, fileKey),
            ]);

            expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
            const errorText = inspect(results, { depth: null });
            expect(secrets).not.toEqual([]);
            expect(secrets.filter((secret) => errorText.includes(secret))).toEqual([]);
            expect(errorText).not.toMatch(/http:\/\/|X-Amz-Signature|Basic |Bearer /);
        },
    );
});
