import { createHash, randomBytes } from 'node:crypto';

import type {
    AuthorizationRequest,
    AuthorizationResult,
    OAuthBrowser,
} from '@/platform/oauthBrowser';

/** Answers a stand-in server's consent page as a user would. */
export class FakeOAuthBrowser implements OAuthBrowser {
    /** What the user does on the consent page. */
    consent = { decision: 'allow' as 'allow' | 'deny', userId: 'personal', grantsScopes: true };
    /** When set, it is returned without a request to any server. */
    result: AuthorizationResult | null = null;
    readonly requests: AuthorizationRequest[] = [];

    async requestAuthorization(request: AuthorizationRequest): Promise<AuthorizationResult> {
        this.requests.push(request);
        if (this.result) return this.result;

        const codeVerifier = randomBytes(48).toString('base64url');
        const query = new URLSearchParams({
            ...request.extraParams,
            response_type: 'code',
            client_id: request.clientId,
            redirect_uri: request.redirectUri,
            scope: request.scopes.join(' '),
            state: 'fake-state',
            code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
            code_challenge_method: 'S256',
        });
        const { decision, userId, grantsScopes } = this.consent;
        const response = await fetch(`${request.authorizationUrl}?${query}`, {
            method: 'POST',
            body: new URLSearchParams({ decision, userId, ...(grantsScopes && { scopes: 'on' }) }),
            redirect: 'manual',
        });
        const { searchParams } = new URL(response.headers.get('location') ?? '');
        const code = searchParams.get('code');
        return code
            ? { type: 'authorized', code, codeVerifier }
            : { type: 'failed', errorCode: searchParams.get('error') ?? 'missing_code' };
    }
}

export function createFakeOAuthBrowser(): FakeOAuthBrowser {
    return new FakeOAuthBrowser();
}
