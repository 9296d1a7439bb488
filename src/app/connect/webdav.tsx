import type { ReactElement } from 'react';
import { ServerFormScreen } from '@/components/server-form/ServerFormScreen';
import { WebDavForm } from '@/components/server-form/WebDavForm';

export default function ConnectWebDavRoute(): ReactElement {
    return <ServerFormScreen provider="webdav" Form={WebDavForm} />;
}
