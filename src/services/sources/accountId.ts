import { v5 as createNameBasedUuid } from 'uuid';
import type { ProviderId } from '@/types/source';

const ACCOUNT_ID_NAMESPACE = '6f1d3c0e-5b7a-4e52-9a43-8c2f71d90b64';

/** The same remote identity gives the same id on every device. */
export function deriveAccountId(provider: ProviderId, ...identityParts: string[]): string {
    return createNameBasedUuid(JSON.stringify([provider, ...identityParts]), ACCOUNT_ID_NAMESPACE);
}
