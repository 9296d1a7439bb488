import type { TextResponse } from '@/services/sources/sendRequest';
import { classifyOverload } from '@/services/sources/serverConnection/classifyOverload';
import { SourceError, type SourceErrorKind } from '@/services/sources/SourceError';

const BASIC_CHALLENGE_PATTERN = /(^|,)\s*Basic\b/i;

export type WebDavTarget = 'root' | 'directory' | 'file';

function getKind({ status, headers }: TextResponse, target: WebDavTarget): SourceErrorKind {
    if (status === 401) {
        const challenge = headers['www-authenticate'];
        const isBasicRefused = challenge && !BASIC_CHALLENGE_PATTERN.test(challenge);
        return isBasicRefused ? 'unsupportedAuthentication' : 'unauthorized';
    }
    if (status >= 300 && status < 400) return 'redirected';
    if (target === 'root') return status === 403 ? 'unauthorized' : 'notWebDav';
    // Below the root, a refusal concerns one resource: the server accepted the password.
    return status === 404 || status === 410 ? 'notFound' : 'fileUnavailable';
}

export function classifyWebDavFailure(
    response: TextResponse,
    target: WebDavTarget,
    nowMs: number,
): SourceError {
    const message = `WebDAV request failed: status=${response.status}, target=${target}`;
    // nginx answers 500 for a directory that holds a dangling symbolic link.
    if (target === 'directory' && response.status === 500) {
        return new SourceError('listingIncomplete', message);
    }
    return (
        classifyOverload(response, message, nowMs) ??
        new SourceError(getKind(response, target), message)
    );
}
