import type { S3Config } from '@/types/serverConfig';
import { createS3FormSchema, getS3FormValues } from './s3Form';

const R2_HOST = `${'0a'.repeat(16)}.r2.cloudflarestorage.com`;
const VALUES = { ...getS3FormValues(null), bucket: 'videos', accessKeyId: 'key', secretKey: 's' };
const CONFIG: S3Config = {
    provider: 's3',
    preset: 'aws',
    endpoint: 'https://s3.us-east-1.amazonaws.com',
    region: 'us-east-1',
    bucket: 'videos',
    accessKeyId: 'key',
    prefix: '',
    pathStyle: false,
};

function parseValues(changes: object, savedConfig: S3Config | null = null) {
    return createS3FormSchema(savedConfig).safeParse({ ...VALUES, ...changes });
}

it.each([
    ['aws', '', 'eu-west-1', 'https://s3.eu-west-1.amazonaws.com', 'eu-west-1', false],
    ['backblaze', '', 'us-west-004', 'https://s3.us-west-004.backblazeb2.com', 'us-west-004', true],
    ['cloudflare', R2_HOST, '', `https://${R2_HOST}`, 'auto', true],
    ['google', '', '', 'https://storage.googleapis.com', 'auto', true],
    ['wasabi', 's3.wasabisys.com', '', 'https://s3.wasabisys.com', 'us-east-1', true],
    ['minio', 'http://192.168.1.5:9000/', '', 'http://192.168.1.5:9000', 'us-east-1', true],
])(
    'completes the %s preset from endpoint "%s" and region "%s"',
    (preset, typedEndpoint, typedRegion, endpoint, region, pathStyle) => {
        const { data } = parseValues({ preset, endpoint: typedEndpoint, region: typedRegion });

        expect(data?.config).toEqual({ ...CONFIG, preset, endpoint, region, pathStyle });
    },
);

it.each([
    { accessKeyId: ' key ', secretKey: 's\r\n' },
    { bucket: ' Videos ', region: 'US-EAST-1 ' },
    { bucket: 's3://videos/' },
    { endpoint: 'S3.us-east-1.amazonaws.com:443/' },
    { endpoint: 'videos.s3.us-east-1.amazonaws.com' },
    { endpoint: 's3.us-east-1.amazonaws.com/videos', bucket: '' },
    { prefix: '/' },
])('reads %j as the clean input', (changes) => {
    expect(parseValues(changes).data).toEqual({ config: CONFIG, secret: 's' });
});

it.each([
    [
        { endpoint: 's3.eu-central-003.backblazeb2.com' },
        { preset: 'backblaze', region: 'eu-central-003' },
    ],
    [{ endpoint: `${R2_HOST}/videos` }, { endpoint: `https://${R2_HOST}`, region: 'auto' }],
    [{ bucket: 'videos.example.com' }, { pathStyle: true }],
    [{ bucket: 'abc' }, { bucket: 'abc' }],
    [{ bucket: 'a'.repeat(63) }, { bucket: 'a'.repeat(63) }],
    [{ prefix: '/Family/2024' }, { prefix: 'Family/2024/' }],
])('reads %j as %j', (changes, expectedConfig) => {
    expect(parseValues(changes).data?.config).toMatchObject(expectedConfig);
});

it.each([
    [{ bucket: '' }, 'bucket', 'bucketRequired'],
    [{ bucket: 'ab' }, 'bucket', 'bucketLength'],
    [{ bucket: 'a'.repeat(64) }, 'bucket', 'bucketLength'],
    [{ bucket: 'my videos' }, 'bucket', 'bucketCharacters'],
    [{ bucket: 'videos/family' }, 'bucket', 'bucketHasPath'],
    [{ preset: 'backblaze' }, 'endpoint', 'endpointRequired'],
    [{ endpoint: 'http://s3.example.com' }, 'endpoint', 'addressNeedsHttps'],
    [{ endpoint: 'minio.test/browser/videos' }, 'endpoint', 'endpointHasPath'],
    [{ region: 'US East (Ohio)' }, 'region', 'regionInvalid'],
    [{ accessKeyId: '' }, 'accessKeyId', 'accessKeyRequired'],
    [{ accessKeyId: 'my key' }, 'accessKeyId', 'accessKeyInvalid'],
    [{ secretKey: ' ' }, 'secretKey', 'secretRequired'],
    [{ prefix: 'a/../b' }, 'prefix', 'prefixHasDots'],
])('refuses %j', (changes, field, message) => {
    expect(parseValues(changes).error?.issues).toMatchObject([{ path: [field], message }]);
});

it('keeps the stored secret when only the prefix changes', () => {
    expect(parseValues({ prefix: 'family', secretKey: '' }, CONFIG).data?.secret).toBeNull();
});

it('asks for the secret again when the endpoint changes', () => {
    const { error } = parseValues({ endpoint: 'other.test', secretKey: '' }, CONFIG);

    expect(error?.issues).toMatchObject([{ path: ['secretKey'], message: 'secretRequiredAgain' }]);
});
