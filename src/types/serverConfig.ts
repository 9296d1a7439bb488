export interface WebDavConfig {
    provider: 'webdav';
    /** Percent-encoded, with a trailing slash. */
    baseUrl: string;
    /** Empty for a share that needs no sign-in. */
    username: string;
}

export interface WebDavCredentials {
    password: string;
}

export type S3Preset = 'aws' | 'backblaze' | 'cloudflare' | 'google' | 'wasabi' | 'minio';

export interface S3Config {
    provider: 's3';
    preset: S3Preset;
    /** An origin: no path and no trailing slash. */
    endpoint: string;
    region: string;
    bucket: string;
    accessKeyId: string;
    /** Empty, or ends with a slash. File keys are relative to it. */
    prefix: string;
    pathStyle: boolean;
}

export interface S3Credentials {
    secretKey: string;
}

export type ServerConfig = WebDavConfig | S3Config;
