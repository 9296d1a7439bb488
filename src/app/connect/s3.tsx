import type { ReactElement } from 'react';
import { ServerFormScreen } from '@/components/server-form/ServerFormScreen';
import { S3Form } from '@/components/server-form/S3Form';

export default function ConnectS3Route(): ReactElement {
    return <ServerFormScreen provider="s3" Form={S3Form} />;
}
