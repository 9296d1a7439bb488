import type { ProviderContext, SourceProvider } from '@/services/sources/SourceProvider';

export function createYandexDiskProvider(
    _context: ProviderContext<unknown, unknown>,
): SourceProvider {
    throw new Error('Provider is not implemented: provider=yandex');
}
