import type { Fetch } from '@/platform/fetch';
import { parseJson } from '@/utils/json';

export interface SyncRequest {
    /** Such as `GET /sync/pull`. */
    route: string;
    query: Record<string, string>;
    body: unknown;
}

type Interceptor = (send: () => Promise<Response>) => Promise<Response>;

/** The network between one device and the sync server. It records requests and injects faults. */
export class FakeSyncLink {
    readonly requests: SyncRequest[] = [];
    isServerDown = false;
    private readonly interceptors: { route: string; interceptor: Interceptor }[] = [];

    constructor(private readonly fetchFromServer: Fetch) {}

    readonly fetch: Fetch = async (url, options = {}) => {
        const { pathname, searchParams } = new URL(url);
        const route = `${options.method} ${pathname}`;
        const query = Object.fromEntries(searchParams);
        this.requests.push({ route, query, body: parseJson(options.body ?? '') });
        if (this.isServerDown) throw new Error('Connection refused');
        const send = () => this.fetchFromServer(url, options);
        const index = this.interceptors.findIndex((entry) => entry.route === route);
        const [entry] = index === -1 ? [] : this.interceptors.splice(index, 1);
        return entry ? entry.interceptor(send) : send();
    };

    getRoutes(): string[] {
        return this.requests.map(({ route }) => route);
    }

    /** Handles one request to `route`. Interceptors of a route apply in the order of the calls. */
    interceptNext(route: string, interceptor: Interceptor): void {
        this.interceptors.push({ route, interceptor });
    }

    /** The server handles the next request to `route`, and its response never arrives. */
    loseNextResponse(route: string): void {
        this.interceptNext(route, async (send) => {
            await send();
            throw new Error('Connection reset');
        });
    }

    clearFaults(): void {
        this.isServerDown = false;
        this.interceptors.length = 0;
    }
}
