import type { CoreServices } from '@/services/createCoreServices';
import { deriveAccountId } from '@/services/sources/accountId';
import type { SourceService } from '@/services/sources/SourceService';
import { throwIfOffline } from '@/services/sources/throwIfOffline';
import { getAccount } from '@/stores/selectors';
import type { OAuthConnectionConfig, OAuthCredentials } from '@/types/oauth';
import type { OAuthProviderId } from '@/types/source';

import { AuthorizedClient } from './AuthorizedClient';
import type { OAuthDefinition, RemoteUser } from './OAuthDefinition';
import { OAUTH_DEFINITIONS } from './oauthDefinitions';
import { requestTokens } from './requestTokens';

type Dependencies = Pick<CoreServices, 'platform' | 'appConfig' | 'http' | 'stores'> & {
    sources: SourceService;
};

interface OAuthDraft {
    config: OAuthConnectionConfig;
    credentials: OAuthCredentials;
}

export type ConnectionRefusal =
    'notConfigured' | 'accessDenied' | 'authorizationFailed' | 'scopeMissing' | 'differentUser';

export type ConnectionOutcome =
    | { type: 'added' | 'reconnected' | 'alreadyConnected'; accountId: string }
    | { type: 'cancelled' }
    | { type: 'refused'; reason: ConnectionRefusal };

function hasRequiredScopes({ requiredScopes }: OAuthDefinition, scopes: string[] | null): boolean {
    // Microsoft can prefix a scope with its resource URL, and changes its letter case.
    const getScopeName = (scope: string): string => scope.toLowerCase().replace(/^.*\//, '');
    const grantedNames = (scopes ?? requiredScopes).map(getScopeName);
    return requiredScopes.every((scope) => grantedNames.includes(getScopeName(scope)));
}

/** Labels are synced, so a second account gets a number in place of the user's address. */
function createUniqueLabel({ stores }: Dependencies, displayName: string): string {
    const labels = new Set(stores.accounts.getAll().map((record) => record.data?.label));
    let label = displayName;
    for (let number = 2; labels.has(label); number++) label = `${displayName} ${number}`;
    return label;
}

function fetchDraftUser(
    { platform, appConfig, http }: Dependencies,
    definition: OAuthDefinition,
    draft: OAuthDraft,
): Promise<RemoteUser> {
    const client = new AuthorizedClient(definition, {
        platform,
        appConfig,
        http,
        config: draft.config,
        saveConfig: (config) => void (draft.config = config),
        readCredentials: async () => draft.credentials,
        writeCredentials: async (credentials) => void (draft.credentials = credentials),
    });
    return definition.fetchUser(client);
}

async function saveAccount(
    dependencies: Dependencies,
    draft: OAuthDraft,
    expectedAccountId: string | undefined,
): Promise<ConnectionOutcome> {
    const { sources, stores } = dependencies;
    const definition = OAUTH_DEFINITIONS[draft.config.provider];
    const user = await fetchDraftUser(dependencies, definition, draft);
    const accountId = deriveAccountId(definition.provider, user.id);
    if (expectedAccountId !== undefined && accountId !== expectedAccountId) {
        return { type: 'refused', reason: 'differentUser' };
    }
    draft.config = { ...draft.config, userName: user.name ?? undefined };
    await sources.createDraftProvider(draft).testConnection();

    const previousStatus = getAccount(stores, accountId)?.status;
    const label = createUniqueLabel(dependencies, definition.displayName);
    await sources.saveConnection(accountId, label, draft);
    if (previousStatus === undefined) return { type: 'added', accountId };
    const isRepeated = previousStatus === 'ok' && expectedAccountId === undefined;
    return { type: isRepeated ? 'alreadyConnected' : 'reconnected', accountId };
}

/**
 * Signs in and saves the account. With `expectedAccountId`, any other user is refused.
 * Nothing is stored unless the outcome has an `accountId`. Rejects with a `SourceError`.
 */
export async function connectOAuthAccount(
    dependencies: Dependencies,
    provider: OAuthProviderId,
    expectedAccountId?: string,
): Promise<ConnectionOutcome> {
    const { platform, appConfig, http, stores } = dependencies;
    const definition = OAUTH_DEFINITIONS[provider];
    const config = appConfig.oauth[provider];
    if (!config) return { type: 'refused', reason: 'notConfigured' };
    throwIfOffline(stores);

    const authorization = await platform.oauthBrowser.requestAuthorization({
        authorizationUrl: config.authorizationUrl,
        clientId: config.clientId,
        redirectUri: config.redirectUri,
        scopes: definition.scopes,
        extraParams: definition.authorizationParams,
    });
    if (authorization.type === 'cancelled') return authorization;
    if (authorization.type === 'failed') {
        const isDenied = authorization.errorCode === 'access_denied';
        return { type: 'refused', reason: isDenied ? 'accessDenied' : 'authorizationFailed' };
    }

    const { credentials, scopes } = await requestTokens(
        { http, clock: platform.clock, config },
        {
            grant_type: 'authorization_code',
            code: authorization.code,
            code_verifier: authorization.codeVerifier,
            redirect_uri: config.redirectUri,
        },
    );
    if (!hasRequiredScopes(definition, scopes)) return { type: 'refused', reason: 'scopeMissing' };
    return saveAccount(dependencies, { config: { provider }, credentials }, expectedAccountId);
}
