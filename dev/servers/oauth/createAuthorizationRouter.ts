import { createHash, randomUUID } from 'node:crypto';

import express, { type Router } from 'express';
import { z } from 'zod';

import { renderConsentPage, renderRedirectMessagePage } from './consentPage';
import type { StandInState } from './StandInState';

const REFRESH_TOKEN_LIFETIME_S = 365 * 24 * 3600;

export interface AuthorizationBehavior {
    name: string;
    brandColor: string;
    accessTokenLifetimeS: number;
    /** What a refresh does with the refresh token. */
    rotation: 'none' | 'keepsOldToken' | 'revokesOldToken';
    /** Whether the authorization request asks for a refresh token. */
    isOfflineAccess(query: URLSearchParams): boolean;
}

interface PendingGrant {
    userId: string;
    scope: string;
    codeChallenge: string;
    isOfflineAccess: boolean;
}

type Form = Record<string, string | undefined>;

/** Serves the consent page and the token endpoint for one public client. */
export function createAuthorizationRouter(
    state: StandInState,
    behavior: AuthorizationBehavior,
    { clientId, redirectUri }: { clientId: string; redirectUri: string },
): Router {
    const grantsByCode = new Map<string, PendingGrant>();
    const querySchema = z.object({
        response_type: z.literal('code'),
        client_id: z.literal(clientId),
        redirect_uri: z.literal(redirectUri),
        scope: z.string(),
        state: z.string().min(1),
        code_challenge: z.string().length(43),
        code_challenge_method: z.literal('S256'),
    });

    function issueTokens(subject: string, scope: string, hasRefreshToken: boolean): object {
        const lifetimeS = behavior.accessTokenLifetimeS;
        return {
            token_type: 'bearer',
            access_token: state.issueToken({ type: 'access', subject, scope }, lifetimeS),
            expires_in: lifetimeS,
            scope,
            refresh_token: hasRefreshToken
                ? state.issueToken({ type: 'refresh', subject, scope }, REFRESH_TOKEN_LIFETIME_S)
                : undefined,
        };
    }

    function redeemCode({ code = '', code_verifier = '', redirect_uri }: Form): object | null {
        const grant = grantsByCode.get(code);
        grantsByCode.delete(code);
        const codeChallenge = createHash('sha256').update(code_verifier).digest('base64url');
        if (grant?.codeChallenge !== codeChallenge || redirect_uri !== redirectUri) return null;
        return issueTokens(grant.userId, grant.scope, grant.isOfflineAccess);
    }

    function redeemRefreshToken({ refresh_token = '', scope }: Form): object | null {
        const claims = state.readToken(refresh_token, 'refresh');
        if (!claims) return null;
        if (behavior.rotation === 'revokesOldToken') state.invalidateToken(refresh_token);
        return issueTokens(claims.subject, scope ?? claims.scope, behavior.rotation !== 'none');
    }

    const router = express.Router();
    router.use(express.urlencoded());

    router.use('/authorize', (request, response, next) => {
        const { error } = querySchema.safeParse(request.query);
        if (error) response.status(400).type('text').send(z.prettifyError(error));
        else next();
    });

    router.get('/authorize', (_request, response) => {
        response.send(renderConsentPage(behavior.name, behavior.brandColor));
    });

    router.post('/authorize', (request, response) => {
        const query = querySchema.parse(request.query);
        const { decision, userId = '', scopes } = request.body as Form;
        const code = randomUUID();
        const outcome: Record<string, string> =
            decision === 'allow' ? { code } : { error: 'access_denied' };
        grantsByCode.set(code, {
            userId,
            scope: scopes ? query.scope : 'profile',
            codeChallenge: query.code_challenge,
            isOfflineAccess: behavior.isOfflineAccess(
                new URLSearchParams(request.query as Record<string, string>),
            ),
        });
        const url = `${redirectUri}?${new URLSearchParams({ ...outcome, state: query.state })}`;
        if (request.query.response_mode !== 'web_message') response.redirect(url);
        else response.send(renderRedirectMessagePage(url));
    });

    router.post('/token', (request, response) => {
        const form = (request.body ?? {}) as Form;
        if (form.client_id !== clientId || form.client_secret !== undefined) {
            return void response.status(400).json({ error: 'invalid_client' });
        }
        const tokens = (form.grant_type === 'refresh_token' ? redeemRefreshToken : redeemCode)(
            form,
        );
        if (tokens) response.json(tokens);
        else response.status(400).json({ error: 'invalid_grant', error_description: 'Not valid.' });
    });

    return router;
}
