import { randomUUID } from 'node:crypto';

import type { OAuthProviderId } from '@/types/source';

import { RequestControls } from '../RequestControls';

export interface StandInUser {
    id: string;
    name: string;
    email: string;
}

export const STAND_IN_USERS: StandInUser[] = [
    { id: 'personal', name: 'Personal account', email: 'personal@example.com' },
    { id: 'work', name: 'Work account', email: 'work@example.com' },
];

export interface TokenClaims {
    type: 'access' | 'refresh' | 'link';
    /** The user's id, or for a link the file's path. */
    subject: string;
    scope: string;
    expiresAt: number;
}

export function encodeText(text: string): string {
    return Buffer.from(text).toString('base64url');
}

export function decodeText(encodedText: string): string {
    return Buffer.from(encodedText, 'base64url').toString();
}

/** One stand-in's tokens, and the controls with which a test changes its behaviour. */
export class StandInState extends RequestControls {
    /** Small, so that every listing has several pages. */
    pageSize = 5;
    private readonly typesByToken = new Map<string, TokenClaims['type']>();
    private readonly invalidTokens = new Set<string>();

    constructor(private readonly provider: OAuthProviderId) {
        super();
    }

    /** Expires every access token and file link. Refresh tokens stay valid. */
    expireAuthorization(): void {
        this.invalidateTokens('access');
        this.expireLinks();
    }

    expireLinks(): void {
        this.invalidateTokens('link');
    }

    /** Ends every grant, as when the user removes the app in the provider's settings. */
    revokeAccess(): void {
        this.expireAuthorization();
        this.invalidateTokens('refresh');
    }

    /** A token holds its own claims, so a connected account survives a restart of the server. */
    issueToken(claims: Omit<TokenClaims, 'expiresAt'>, lifetimeS: number): string {
        const payload = JSON.stringify({ ...claims, expiresAt: Date.now() + lifetimeS * 1000 });
        const token = `${this.provider}.${encodeText(payload)}.${randomUUID()}`;
        this.typesByToken.set(token, claims.type);
        return token;
    }

    /** Returns null unless `token` is a valid token of `type`. */
    readToken(token: string, type: TokenClaims['type']): TokenClaims | null {
        const [provider, payload] = token.split('.');
        if (provider !== this.provider || !payload || this.invalidTokens.has(token)) return null;
        const claims = JSON.parse(decodeText(payload)) as TokenClaims;
        return claims.type === type && claims.expiresAt > Date.now() ? claims : null;
    }

    invalidateToken(token: string): void {
        this.invalidTokens.add(token);
    }

    private invalidateTokens(expectedType: TokenClaims['type']): void {
        for (const [token, type] of this.typesByToken) {
            if (type === expectedType) this.invalidTokens.add(token);
        }
    }
}
