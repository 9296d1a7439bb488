import { z } from 'zod';

import { getRetryAfterMs, type TextResponse } from '@/services/sources/sendRequest';
import { isRetryable, SourceError, type SourceErrorKind } from '@/services/sources/SourceError';
import { parseJson } from '@/utils/json';

import type { OAuthDefinition } from './OAuthDefinition';

/** Keeps free text from a response, which can quote a token, out of error messages. */
export const errorCodeSchema = z.string().regex(/^[\w.]{1,64}$/);

/** Dropbox can give the delay in the body in place of `Retry-After`. */
const retryBodySchema = z.object({ error: z.object({ retry_after: z.number().int() }) });

/** A response with an error status. */
export class ResponseError extends SourceError {
    constructor(
        kind: SourceErrorKind,
        readonly status: number,
        /** The provider's name for the error, or '' when the body has none. */
        readonly errorCode: string,
        retryAfterMs: number | null,
    ) {
        super(kind, `Request failed: status=${status}, errorCode=${errorCode}`, retryAfterMs);
    }
}

/** Whether `error` concerns one file or directory, so that the rest of the account still works. */
export function isItemError(error: unknown): boolean {
    return (
        error instanceof SourceError &&
        ['notFound', 'fileUnavailable', 'fileBlocked'].includes(error.kind)
    );
}

function getKindForStatus(status: number): SourceErrorKind {
    if (status === 401) return 'unauthorized';
    if (status === 403 || status === 423) return 'fileUnavailable';
    if (status === 404) return 'notFound';
    if (status === 429) return 'rateLimited';
    return status === 408 || status >= 500 ? 'transientFailure' : 'invalidResponse';
}

export function toResponseError(
    errorTable: Pick<OAuthDefinition, 'readErrorCode' | 'getErrorKind'>,
    response: TextResponse,
    nowMs: number,
): ResponseError {
    const body = parseJson(response.body);
    const errorCode = errorTable.readErrorCode(body) ?? '';
    const kind = errorTable.getErrorKind(response, errorCode) ?? getKindForStatus(response.status);

    const bodyDelay = retryBodySchema.safeParse(body).data?.error.retry_after.toString() ?? '';
    const headers = { 'retry-after': bodyDelay, ...response.headers };
    const retryAfterMs = isRetryable(kind) ? getRetryAfterMs(headers, nowMs) : null;
    return new ResponseError(kind, response.status, errorCode, retryAfterMs);
}

/** Parses a successful response. The message names the field but not its value. */
export function parseResponse<Output>(schema: z.ZodType<Output>, response: TextResponse): Output {
    const result = schema.safeParse(parseJson(response.body));
    if (result.success) return result.data;
    const field = result.error.issues[0]?.path.join('.');
    throw new SourceError('invalidResponse', `Response does not match its schema: field=${field}`);
}
