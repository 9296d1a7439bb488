import type { ProviderContext, SourceProvider } from '@/services/sources/SourceProvider';

export function createDropboxProvider(_context: ProviderContext<unknown, unknown>): SourceProvider {
    throw new Error('Provider is not implemented: provider=dropbox');
}
