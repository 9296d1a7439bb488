import { z } from 'zod';
import {
    cleanTextSchema,
    createErrorReporter,
    verbatimTextSchema,
    type ServerSubmission,
} from '@/services/sources/serverConnection/formFields';
import {
    canReuseSecret,
    parseServerAddress,
} from '@/services/sources/serverConnection/serverAddress';
import type { WebDavConfig } from '@/types/serverConfig';
import { toKeySegment, toUrlSegment } from './pathSegments';

const LITERAL_PERCENT_PATTERN = /%(?![0-9a-f]{2})/gi;

export type WebDavFormValues = Record<'url' | 'username' | 'password', string>;

/** Gives every spelling of one address the same text, and so the same account id. */
function toBaseUrl({ origin, pathname }: URL): string {
    const escapedPath = pathname.replace(LITERAL_PERCENT_PATTERN, '%25');
    const segments = escapedPath.split('/').filter(Boolean).map(toKeySegment).map(toUrlSegment);
    return [origin, ...segments, ''].join('/');
}

export function getWebDavFormValues(config: WebDavConfig | null): WebDavFormValues {
    return { url: config?.baseUrl ?? '', username: config?.username ?? '', password: '' };
}

/** `configWithSecret` is the saved config while its password is in the secure store. */
export function createWebDavFormSchema(
    configWithSecret: WebDavConfig | null,
): z.ZodType<ServerSubmission, WebDavFormValues> {
    return z
        .object({ url: cleanTextSchema, username: cleanTextSchema, password: verbatimTextSchema })
        .transform(({ url: urlText, username, password }, context) => {
            const reportError = createErrorReporter<WebDavFormValues>(context);
            if (username.includes(':')) reportError('username', 'usernameHasColon');
            if (username === '' && password !== '') reportError('username', 'usernameRequired');
            const url = parseServerAddress(urlText);
            if (typeof url === 'string') {
                reportError('url', url);
                return z.NEVER;
            }
            const keepsPassword = username !== '' && password === '';
            if (keepsPassword && !configWithSecret?.username) {
                reportError('password', 'passwordRequired');
            } else if (keepsPassword && !canReuseSecret(configWithSecret, url)) {
                reportError('password', 'passwordRequiredAgain');
            }
            const config: WebDavConfig = { provider: 'webdav', baseUrl: toBaseUrl(url), username };
            return { config, secret: keepsPassword ? null : password };
        });
}
