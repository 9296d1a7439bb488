import type { IncomingHttpHeaders } from 'node:http';
import type { RequestHandler } from 'express';

export interface RecordedRequest {
    method: string;
    /** The path and query, as sent. */
    url: string;
    headers: IncomingHttpHeaders;
}

/** Lets a test observe and replace the responses of the WebDAV and S3 stand-ins. */
export class RequestControls {
    readonly requests: RecordedRequest[] = [];
    private interceptor: RequestHandler | null = null;

    /** `interceptor` sees each request first, and calls `next` to leave it to the server. */
    readonly setInterceptor = (interceptor: RequestHandler | null): void => {
        this.interceptor = interceptor;
    };

    readonly handleRequest: RequestHandler = (request, response, next) => {
        const { method, originalUrl, headers } = request;
        this.requests.push({ method, url: originalUrl, headers });
        return this.interceptor ? this.interceptor(request, response, next) : next();
    };
}

export type ServerControls = Pick<RequestControls, 'requests' | 'setInterceptor'>;
