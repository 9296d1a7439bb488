export interface WebDavConfig {
    provider: 'webdav';
    baseUrl: string;
    username: string;
}

export type S3Preset = 'aws' | 'backblaze' | 'cloudflare' | 'google' | 'wasabi' | 'minio';

export interface S3Config {
    provider: 's3';
    preset: S3Preset;
    endpoint: string;
    region: string;
    bucket: string;
    accessKeyId: string;
    prefix: string;
    pathStyle: boolean;
}
