import { EventEmitter } from 'node:events';
import { request as sendHttpRequest, type ClientRequest } from 'node:http';

/** Follows expo/ios/Fetch/NativeResponse.swift: `text` settles only when the whole body arrives. */
class NativeResponse extends EventEmitter {
    head = { status: -1, headers: [] as [string, string][] };
    private queuedChunks: Buffer[] = [];
    private state: 'receiving' | 'streaming' | 'completed' = 'receiving';

    get status(): number {
        return this.head.status;
    }

    get _rawHeaders(): [string, string][] {
        return this.head.headers;
    }

    async startStreaming(): Promise<Uint8Array | null> {
        const queuedBytes = new Uint8Array(Buffer.concat(this.queuedChunks));
        if (this.state === 'completed') return queuedBytes;
        this.state = 'streaming';
        this.emit('didReceiveResponseData', queuedBytes);
        return null;
    }

    async text(): Promise<string> {
        if (this.state !== 'completed') {
            await new Promise((resolve) => this.once('didComplete', resolve));
        }
        return Buffer.concat(this.queuedChunks).toString();
    }

    receiveChunk(chunk: Buffer): void {
        if (this.state === 'streaming') this.emit('didReceiveResponseData', new Uint8Array(chunk));
        else this.queuedChunks.push(chunk);
    }

    completeBody(): void {
        this.state = 'completed';
        this.emit('didComplete');
    }
}

class NativeRequest {
    private request: ClientRequest | null = null;

    constructor(private readonly response: NativeResponse) {}

    start(
        url: string,
        { method, headers }: { method: string; headers: [string, string][] },
        body: Uint8Array | null,
    ): Promise<void> {
        const { response } = this;
        return new Promise((resolve, reject) => {
            this.request = sendHttpRequest(url, { method, headers: Object.fromEntries(headers) })
                .on('error', reject)
                .on('response', (message) => {
                    response.head = {
                        status: message.statusCode!,
                        headers: Object.entries(message.headers) as [string, string][],
                    };
                    message.on('data', (chunk) => response.receiveChunk(chunk));
                    message.on('end', () => response.completeBody());
                    resolve();
                })
                .end(body && Buffer.from(body));
        });
    }

    cancel(): void {
        this.request?.destroy(new Error('Fetch request has been canceled'));
    }
}

/** The native half of expo/fetch, on Node's sockets. It follows no redirect. */
export const FakeExpoFetchModule = { NativeRequest, NativeResponse };
