export interface AuthorizationRequest {
    authorizationUrl: string;
    clientId: string;
    redirectUri: string;
    scopes: string[];
    extraParams: Record<string, string>;
}

export type AuthorizationResult =
    | { type: 'authorized'; code: string; codeVerifier: string }
    | { type: 'cancelled' }
    /** `errorCode` is the redirect's `error` parameter, or `state_mismatch`. */
    | { type: 'failed'; errorCode: string };

export interface OAuthBrowser {
    /** Shows the consent page in the system browser sheet, with PKCE and a checked `state`. */
    requestAuthorization(request: AuthorizationRequest): Promise<AuthorizationResult>;
}
