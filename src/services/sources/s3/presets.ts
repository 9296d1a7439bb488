import type { S3Config, S3Preset } from '@/types/serverConfig';

export const S3_REGION_PATTERN = /^[\w-]{1,64}$/;
/** A wildcard certificate covers one label, so a bucket with a dot needs path style. */
const HOST_LABEL_PATTERN = /^[a-z0-9-]+$/;

interface PresetRules {
    name: string;
    /** Matches the provider's hosts. The first group, where present, is the region. */
    hostPattern?: RegExp;
    /** Absent when the region does not determine the host. */
    getHost?: (region: string) => string;
    /** Absent when the user must name the region or the endpoint. */
    defaultRegion?: string;
    exampleHost: string;
}

export const S3_PRESETS: Record<S3Preset, PresetRules> = {
    aws: {
        name: 'AWS',
        hostPattern: /^s3(?:\.(?:dualstack\.)?([a-z0-9-]+))?\.amazonaws\.com$/,
        getHost: (region) => `s3.${region}.amazonaws.com`,
        defaultRegion: 'us-east-1',
        exampleHost: 's3.us-east-1.amazonaws.com',
    },
    backblaze: {
        name: 'Backblaze B2',
        hostPattern: /^s3\.([a-z0-9-]+)\.backblazeb2\.com$/,
        getHost: (region) => `s3.${region}.backblazeb2.com`,
        exampleHost: 's3.us-west-004.backblazeb2.com',
    },
    cloudflare: {
        name: 'Cloudflare R2',
        hostPattern: /^[0-9a-f]{32}\.(?:[a-z]+\.)?r2\.cloudflarestorage\.com$/,
        defaultRegion: 'auto',
        exampleHost: 'account-id.r2.cloudflarestorage.com',
    },
    google: {
        name: 'Google Cloud',
        hostPattern: /^storage\.googleapis\.com$/,
        getHost: () => 'storage.googleapis.com',
        defaultRegion: 'auto',
        exampleHost: 'storage.googleapis.com',
    },
    wasabi: {
        name: 'Wasabi',
        hostPattern: /^s3(?:\.([a-z0-9-]+))?\.wasabisys\.com$/,
        getHost: (region) => `s3.${region}.wasabisys.com`,
        defaultRegion: 'us-east-1',
        exampleHost: 's3.us-east-1.wasabisys.com',
    },
    minio: {
        name: 'MinIO',
        defaultRegion: 'us-east-1',
        exampleHost: 'minio.example.com:9000',
    },
};

export const S3_PRESET_IDS = Object.keys(S3_PRESETS) as S3Preset[];

/** Returns the provider that owns `host`, and the region when the host names one. */
export function identifyHost(host: string): { preset: S3Preset; region?: string } | null {
    for (const preset of S3_PRESET_IDS) {
        const match = S3_PRESETS[preset].hostPattern?.exec(host);
        if (match) return { preset, region: match[1] };
    }
    return null;
}

/** Only AWS gets the bucket in the host name. */
export function usesPathStyle(host: string, bucket: string): boolean {
    return identifyHost(host)?.preset !== 'aws' || !HOST_LABEL_PATTERN.test(bucket);
}

/** Returns `config` for `region`, with the provider's endpoint there when it has one. */
export function moveToRegion(config: S3Config, region: string): S3Config {
    const owner = identifyHost(new URL(config.endpoint).host);
    const host = owner && S3_PRESETS[owner.preset].getHost?.(region);
    return { ...config, region, endpoint: host ? `https://${host}` : config.endpoint };
}
