import express, { type Request, type Router } from 'express';

import { OAUTH_DEFINITIONS } from '@/services/sources/oauth/oauthDefinitions';
import type { OAuthProviderConfig } from '@/types/oauth';
import type { OAuthProviderId } from '@/types/source';

import type { FileTree } from '../FileTree';
import { startServer, type RunningServer } from '../startServer';
import { createAuthorizationRouter, type AuthorizationBehavior } from './createAuthorizationRouter';
import { STAND_IN_USERS, StandInState, type StandInUser } from './StandInState';

export interface StandInOptions {
    files: FileTree;
    host?: string;
}

/** A stand-in has three origins, so that a test can tell where each token went. */
export interface StandInOrigins {
    /** The consent page, the token endpoint and the API. */
    url: string;
    /** A file host of the provider, which may receive a token. */
    fileHostUrl: string;
    /** A host for pre-authenticated links, which must never receive a token. */
    linkHostUrl: string;
}

export type StandIn<Settings = object> = StandInState &
    StandInOrigins &
    RunningServer & { config: OAuthProviderConfig; settings: Settings };

interface StandInDefinition<Settings> extends AuthorizationBehavior {
    provider: OAuthProviderId;
    apiPath: string;
    settings: Settings;
    createRouter(standIn: StandIn<Settings>): Router;
}

/** Returns the user of a request whose access token is valid and has `requiredScope`. */
export function getRequestUser(
    state: StandInState,
    request: Request,
    requiredScope: string,
    expectedScheme = 'Bearer',
): StandInUser | undefined {
    const [scheme, token = ''] = request.get('authorization')?.split(' ') ?? [];
    const claims = scheme === expectedScheme ? state.readToken(token, 'access') : null;
    if (!claims?.scope.includes(requiredScope)) return undefined;
    return STAND_IN_USERS.find(({ id }) => id === claims.subject);
}

/** Slices `items` at `cursor`. The second page is empty, as a provider's can be. */
export function getPage<Item>(
    items: Item[],
    cursor: string | undefined,
    pageSize: number,
): { items: Item[]; nextCursor: string | undefined } {
    if (cursor === 'empty') return { items: [], nextCursor: String(pageSize) };
    const offset = Number(cursor ?? 0);
    const nextOffset = offset + pageSize;
    const nextCursor = offset === 0 ? 'empty' : String(nextOffset);
    return {
        items: items.slice(offset, nextOffset),
        nextCursor: nextOffset < items.length ? nextCursor : undefined,
    };
}

export function getQuery(request: Request): Record<string, string | undefined> {
    return request.query as Record<string, string | undefined>;
}

export async function startStandIn<Settings>(
    definition: StandInDefinition<Settings>,
    host: string | undefined,
): Promise<StandIn<Settings>> {
    const { provider, apiPath, settings } = definition;
    const app = express();
    const servers = await Promise.all([
        startServer(app, { host }),
        startServer(app, { host }),
        startServer(app, { host }),
    ]);
    const [{ url }, { url: fileHostUrl }, { url: linkHostUrl }] = servers;
    const config: OAuthProviderConfig = {
        clientId: `${provider}-stand-in-client`,
        redirectUri: OAUTH_DEFINITIONS[provider].redirectUri,
        authorizationUrl: `${url}/oauth/authorize`,
        tokenUrl: `${url}/oauth/token`,
        apiUrl: url + apiPath,
        contentUrl: url + apiPath,
        fileHostOrigins: [fileHostUrl],
    };
    const standIn = Object.assign(new StandInState(provider), {
        url,
        fileHostUrl,
        linkHostUrl,
        config,
        settings,
        close: async () => void (await Promise.all(servers.map((server) => server.close()))),
    });

    app.use(standIn.handleRequest);
    app.use('/oauth', createAuthorizationRouter(standIn, definition, config));
    app.use(definition.createRouter(standIn));
    return standIn;
}
