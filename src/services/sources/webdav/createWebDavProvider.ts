import type { ProviderContext, SourceProvider } from '@/services/sources/SourceProvider';

export function createWebDavProvider(_context: ProviderContext<unknown, unknown>): SourceProvider {
    throw new Error('Provider is not implemented: provider=webdav');
}
