import type { AxiosInstance } from 'axios';
import type { Platform } from '@/platform';
import type { AppConfig } from '@/types/appConfig';
import type { DirectoryEntry, StreamSpec } from '@/types/source';
import type { TextResponse } from './sendRequest';
import type { SourceError } from './SourceError';

export const ROOT_DIRECTORY_KEY = '';

export interface RequestOptions {
    signal?: AbortSignal;
}

export interface ListOptions extends RequestOptions {
    /** Receives each page, unsorted and unfiltered, as soon as it arrives. */
    onPage: (entries: DirectoryEntry[]) => void;
}

export interface StreamOptions extends RequestOptions {
    /** A spec that its host refused. The provider must not reuse that authorization. */
    rejectedSpec?: StreamSpec;
}

/** One account at one provider. Every method rejects with a `SourceError`. */
export interface SourceProvider {
    /** Resolves only after the last page, so a rejected listing is incomplete. */
    listDirectory(directoryKey: string, options: ListOptions): Promise<void>;
    /** Lists the files at every depth, where the provider does that without a walk. */
    listDescendants?(directoryKey: string, options: ListOptions): Promise<void>;
    /** Returns the key of the file's directory, or null when the provider does not reveal it. */
    getParentKey(fileKey: string, options?: RequestOptions): Promise<string | null>;
    getStreamSpec(fileKey: string, options?: StreamOptions): Promise<StreamSpec>;
    /** Returns the request for the provider's own thumbnail, or null when it has none. */
    getThumbnailSpec?(fileKey: string, options?: RequestOptions): Promise<StreamSpec | null>;
    /** Interprets a stream URL's refusal. */
    classifyStreamFailure(response: TextResponse): SourceError;
    testConnection(options?: RequestOptions): Promise<void>;
}

export interface ProviderContext<Config, Credentials> {
    platform: Platform;
    appConfig: AppConfig;
    http: AxiosInstance;
    config: Config;
    /** Stores a correction that the provider learned, such as a bucket's region. */
    saveConfig(config: Config): void;
    /** Rejects with kind `notConnected` when the secure store has no entry. */
    readCredentials(): Promise<Credentials>;
    writeCredentials(credentials: Credentials): Promise<void>;
}
