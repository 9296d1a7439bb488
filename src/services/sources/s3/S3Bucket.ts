import { waitForDelay } from '@/platform/clock';
import { sendRequest } from '@/services/sources/sendRequest';
import type { SourceErrorKind } from '@/services/sources/SourceError';
import type { ProviderContext } from '@/services/sources/SourceProvider';
import type { S3Config, S3Credentials } from '@/types/serverConfig';
import type { StreamSpec } from '@/types/source';
import { parseObjectListing, type ObjectListingPage } from './parseObjectListing';
import { moveToRegion } from './presets';
import { classifyS3Failure, getExpectedRegion } from './s3Failures';
import { presignUrl, signRequest, type SigningContext, type UnsignedRequest } from './signRequest';

const PRESIGNED_URL_LIFETIME_SECONDS = 3600;
const BUSY_RETRY_DELAY_MS = 1000;

type Query = Record<string, string>;

/** Signs requests to one bucket, and corrects its region and clock from the server's answers. */
export class S3Bucket {
    private config: S3Config;
    /** The server's clock minus the device's. */
    private clockOffsetMs = 0;

    constructor(private readonly context: ProviderContext<S3Config, S3Credentials>) {
        this.config = context.config;
    }

    /** Requests one page of ListObjectsV2. Each cause that can be corrected gets one retry. */
    async listObjects(query: Query, signal?: AbortSignal): Promise<ObjectListingPage> {
        const { http, platform, saveConfig } = this.context;
        const listQuery = { 'list-type': '2', 'encoding-type': 'url', ...query };
        const retriedKinds = new Set<SourceErrorKind>();
        let { config } = this;
        for (;;) {
            const request = signRequest(
                createRequest(config, '', listQuery),
                await this.getSigningContext(config),
            );
            const response = await sendRequest(http, { ...request, maxRedirects: 0, signal });
            const serverTimeMs = Date.parse(response.headers.date ?? '');
            if (serverTimeMs) this.clockOffsetMs = serverTimeMs - platform.clock.now();
            if (response.status === 200) {
                const page = parseObjectListing(response.body, config.prefix);
                if (retriedKinds.has('wrongRegion')) {
                    this.config = config;
                    saveConfig(config);
                }
                return page;
            }

            const error = classifyS3Failure(response, 'listing', platform.clock.now());
            if (retriedKinds.has(error.kind)) throw error;
            retriedKinds.add(error.kind);
            const region = error.kind === 'wrongRegion' && getExpectedRegion(response);
            if (region) {
                config = moveToRegion(config, region);
            } else if (error.kind === 'transientFailure' && error.retryAfterMs === null) {
                await waitForDelay(platform.clock, BUSY_RETRY_DELAY_MS, signal);
            } else if (error.kind !== 'clockSkew') {
                throw error;
            }
        }
    }

    async presignObject(objectKey: string, query: Query): Promise<StreamSpec> {
        const { config } = this;
        const expiresAt = this.context.platform.clock.now() + PRESIGNED_URL_LIFETIME_SECONDS * 1000;
        const url = presignUrl(
            createRequest(config, objectKey, query),
            await this.getSigningContext(config),
            PRESIGNED_URL_LIFETIME_SECONDS,
        );
        return { url, headers: {}, expiresAt };
    }

    private async getSigningContext({ accessKeyId, region }: S3Config): Promise<SigningContext> {
        const { secretKey } = await this.context.readCredentials();
        const timeMs = this.context.platform.clock.now() + this.clockOffsetMs;
        return { accessKeyId, secretKey, region, timeMs };
    }
}

/** An empty `objectKey` addresses the bucket. */
function createRequest(config: S3Config, objectKey: string, query: Query): UnsignedRequest {
    const { endpoint, bucket, pathStyle } = config;
    return pathStyle
        ? { origin: endpoint, path: objectKey ? `/${bucket}/${objectKey}` : `/${bucket}`, query }
        : { origin: endpoint.replace('://', `://${bucket}.`), path: `/${objectKey}`, query };
}
