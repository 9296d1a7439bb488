import { z } from 'zod';
import {
    cleanTextSchema,
    createErrorReporter,
    type FieldErrorCode,
    type ReportFieldError,
    type ServerSubmission,
} from '@/services/sources/serverConnection/formFields';
import { isDotSegment } from '@/services/sources/serverConnection/percentEncoding';
import {
    canReuseSecret,
    parseServerAddress,
} from '@/services/sources/serverConnection/serverAddress';
import type { S3Config, S3Preset } from '@/types/serverConfig';
import {
    identifyHost,
    S3_PRESET_IDS,
    S3_PRESETS,
    S3_REGION_PATTERN,
    usesPathStyle,
} from './presets';

const MIN_BUCKET_LENGTH = 3;
const MAX_BUCKET_LENGTH = 63;
const BUCKET_PATTERN = /^[a-z0-9][a-z0-9._-]*[a-z0-9]$/;
/** Printable ASCII without the comma, which separates the parts of the Authorization header. */
const ACCESS_KEY_PATTERN = /^[!-+\--~]+$/;
const FALLBACK_REGION = 'us-east-1';

export type S3TextField = 'endpoint' | 'region' | 'bucket' | 'accessKeyId' | 'secretKey' | 'prefix';
export type S3FormValues = Record<S3TextField, string> & { preset: S3Preset };
type S3Address = Pick<S3FormValues, 'preset' | 'endpoint' | 'region'>;

export function getS3FormValues(config: S3Config | null): S3FormValues {
    return {
        preset: config?.preset ?? 'aws',
        endpoint: config?.endpoint ?? '',
        region: config?.region ?? '',
        bucket: config?.bucket ?? '',
        accessKeyId: config?.accessKeyId ?? '',
        secretKey: '',
        prefix: config?.prefix ?? '',
    };
}

/** Returns the host that an empty endpoint field stands for, or null when there is none. */
export function getDefaultHost(preset: S3Preset, typedRegion: string): string | null {
    const { getHost, defaultRegion } = S3_PRESETS[preset];
    const region = S3_REGION_PATTERN.test(typedRegion) ? typedRegion.toLowerCase() : defaultRegion;
    return getHost && region ? getHost(region) : null;
}

/** A region in the host name wins, because the server accepts no other. */
export function getEffectiveRegion({ preset, endpoint, region }: S3Address): string | null {
    const url = parseServerAddress(endpoint);
    const owner = typeof url === 'string' ? null : identifyHost(url.host);
    const { defaultRegion } = S3_PRESETS[owner?.preset ?? preset];
    return owner?.region ?? (region || defaultRegion) ?? null;
}

/** Dashboards show the bucket in the endpoint's path or as its subdomain. This separates it. */
function splitEndpoint(url: URL): { endpointUrl: URL; bucket: string } {
    const [subdomain = '', ...parentLabels] = url.host.split('.');
    const parentHost = parentLabels.join('.');
    return identifyHost(parentHost)
        ? { endpointUrl: new URL(`${url.protocol}//${parentHost}`), bucket: subdomain }
        : { endpointUrl: url, bucket: trimSlashes(url.pathname).toLowerCase() };
}

function trimSlashes(text: string): string {
    return text.split('/').filter(Boolean).join('/');
}

function findBucketError(bucket: string): FieldErrorCode | null {
    if (bucket === '') return 'bucketRequired';
    if (bucket.includes('/')) return 'bucketHasPath';
    const hasValidLength = bucket.length >= MIN_BUCKET_LENGTH && bucket.length <= MAX_BUCKET_LENGTH;
    if (!hasValidLength) return 'bucketLength';
    return BUCKET_PATTERN.test(bucket) ? null : 'bucketCharacters';
}

function readLocation(
    values: S3FormValues,
    reportError: ReportFieldError<S3FormValues>,
): { endpointUrl: URL; bucket: string } | null {
    const url = parseServerAddress(
        values.endpoint || (getDefaultHost(values.preset, values.region) ?? ''),
    );
    const location = typeof url === 'string' ? null : splitEndpoint(url);
    const typedBucket = trimSlashes(values.bucket.toLowerCase().replace(/^(s3|gs):\/\//, ''));
    const bucket = typedBucket || (location?.bucket ?? '');
    if (typeof url === 'string') {
        reportError('endpoint', url === 'addressRequired' ? 'endpointRequired' : url);
    } else if (location?.bucket && (location.bucket !== bucket || bucket.includes('/'))) {
        reportError('endpoint', 'endpointHasPath');
        return null;
    }
    const bucketError = findBucketError(bucket);
    if (bucketError) reportError('bucket', bucketError);
    return location && { endpointUrl: location.endpointUrl, bucket };
}

function reportTextErrors(
    { region, accessKeyId, prefix }: S3FormValues,
    reportError: ReportFieldError<S3FormValues>,
): void {
    if (region !== '' && !S3_REGION_PATTERN.test(region)) reportError('region', 'regionInvalid');
    if (!ACCESS_KEY_PATTERN.test(accessKeyId)) {
        reportError('accessKeyId', accessKeyId === '' ? 'accessKeyRequired' : 'accessKeyInvalid');
    }
    if (prefix.split('/').some(isDotSegment)) reportError('prefix', 'prefixHasDots');
}

/** `configWithSecret` is the saved config while its secret key is in the secure store. */
export function createS3FormSchema(
    configWithSecret: S3Config | null,
): z.ZodType<ServerSubmission, S3FormValues> {
    return z
        .object({
            preset: z.enum(S3_PRESET_IDS),
            endpoint: cleanTextSchema,
            region: cleanTextSchema.transform((region) => region.toLowerCase()),
            bucket: cleanTextSchema,
            accessKeyId: cleanTextSchema,
            secretKey: cleanTextSchema,
            prefix: cleanTextSchema.transform(trimSlashes),
        })
        .transform((values, context) => {
            const { preset, accessKeyId, secretKey, prefix } = values;
            const reportError = createErrorReporter<S3FormValues>(context);
            reportTextErrors(values, reportError);
            if (secretKey === '' && !configWithSecret) reportError('secretKey', 'secretRequired');
            const location = readLocation(values, reportError);
            if (location === null) return z.NEVER;
            const { endpointUrl, bucket } = location;
            if (secretKey === '' && configWithSecret) {
                const canReuse = canReuseSecret(configWithSecret, endpointUrl);
                if (!canReuse) reportError('secretKey', 'secretRequiredAgain');
            }
            const endpoint = endpointUrl.origin;
            const config: S3Config = {
                provider: 's3',
                preset: identifyHost(endpointUrl.host)?.preset ?? preset,
                endpoint,
                region: getEffectiveRegion({ ...values, endpoint }) ?? FALLBACK_REGION,
                bucket,
                accessKeyId,
                prefix: prefix && `${prefix}/`,
                pathStyle: usesPathStyle(endpointUrl.host, bucket),
            };
            return { config, secret: secretKey || null };
        });
}
