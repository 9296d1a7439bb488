import type { TextResponse } from '@/services/sources/sendRequest';
import type { SourceErrorKind } from '@/services/sources/SourceError';
import type { RequestOptions } from '@/services/sources/SourceProvider';
import type { OAuthEndpoints } from '@/types/oauth';
import type { OAuthProviderId } from '@/types/source';

import type { AuthorizedClient } from './AuthorizedClient';

export interface RemoteUser {
    /** Stable across renames and changes of address. */
    id: string;
    name: string | null;
}

/** Everything in which one provider's OAuth and error handling differs from another's. */
export interface OAuthDefinition {
    provider: OAuthProviderId;
    /** The brand name, equal in every language. */
    displayName: string;
    endpoints: OAuthEndpoints;
    redirectUri: string;
    scopes: string[];
    /** A grant that lacks one of these cannot list or play. */
    requiredScopes: string[];
    authorizationParams: Record<string, string>;
    refreshParams?: Record<string, string>;
    authorizationScheme: 'Bearer' | 'OAuth';
    /** Returns the provider's name for the error in a parsed body. */
    readErrorCode(body: unknown): string | undefined;
    /** Returns undefined when the status alone determines the kind. */
    getErrorKind(response: TextResponse, errorCode: string): SourceErrorKind | undefined;
    fetchUser(client: AuthorizedClient, options?: RequestOptions): Promise<RemoteUser>;
}
