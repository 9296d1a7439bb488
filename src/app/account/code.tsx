import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { CodeScreen } from '@/components/account/CodeScreen';
import { useSyncActivity } from '@/hooks/account/useSyncState';

export default function CodeRoute(): ReactElement {
    const codeRequest = useSyncActivity('codeRequest');
    if (codeRequest === null) return <Redirect href="/account/email" />;
    // A new code makes the typed digits and their error obsolete.
    return <CodeScreen key={codeRequest.requestedAt} {...codeRequest} />;
}
