import { AuthRequest, type AuthSessionResult } from 'expo-auth-session';
import { v4 as createUuid } from 'uuid';

import type { OAuthBrowser } from '@/platform/oauthBrowser';

type Prompter = (request: AuthRequest, authorizationEndpoint: string) => Promise<AuthSessionResult>;

const promptInSystemBrowser: Prompter = (request, authorizationEndpoint) =>
    request.promptAsync({ authorizationEndpoint });

export function createExpoOAuthBrowser(showPrompt = promptInSystemBrowser): OAuthBrowser {
    return {
        async requestAuthorization({ authorizationUrl, ...config }) {
            // The library's default `state` has only 59 bits.
            const request = new AuthRequest({ ...config, usePKCE: true, state: createUuid() });
            const result = await showPrompt(request, authorizationUrl);
            if (result.type === 'error') {
                return { type: 'failed', errorCode: result.error?.code ?? 'server_error' };
            }
            if (result.type !== 'success') return { type: 'cancelled' };

            const { code } = result.params;
            const { codeVerifier } = request;
            return code && codeVerifier
                ? { type: 'authorized', code, codeVerifier }
                : { type: 'failed', errorCode: 'missing_code' };
        },
    };
}
