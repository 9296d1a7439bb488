import type { ProviderContext, SourceProvider } from '@/services/sources/SourceProvider';

export function createS3Provider(_context: ProviderContext<unknown, unknown>): SourceProvider {
    throw new Error('Provider is not implemented: provider=s3');
}
