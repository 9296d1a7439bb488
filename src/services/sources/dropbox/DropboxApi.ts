import type { z } from 'zod';

import type { AuthorizedClient } from '@/services/sources/oauth/AuthorizedClient';
import { ResponseError } from '@/services/sources/oauth/responseErrors';
import { encodeQuery } from '@/services/sources/oauth/urls';
import type { RequestOptions } from '@/services/sources/SourceProvider';
import type { StreamSpec } from '@/types/source';

import { fetchCurrentAccount } from './dropboxDefinition';

/** Calls Dropbox routes in the account's root namespace, which includes a team space. */
export class DropboxApi {
    private rootNamespaceId: string | undefined;

    constructor(private readonly client: AuthorizedClient) {
        this.rootNamespaceId = client.context.config.rootNamespaceId;
    }

    async callRoute<Output>(
        schema: z.ZodType<Output>,
        path: string,
        body: object,
        options?: RequestOptions,
    ): Promise<Output> {
        const request = { method: 'POST', path, body, signal: options?.signal } as const;
        const sendCall = (): Promise<Output> =>
            this.client.requestJson(schema, { ...request, headers: this.getRootHeaders() });
        try {
            return await sendCall();
        } catch (error) {
            // The root changes when the user joins or leaves a team.
            if (!(error instanceof ResponseError && error.errorCode === 'invalid_root'))
                throw error;
            await this.updateRootNamespace(options);
            return sendCall();
        }
    }

    /** The argument goes in the query, because a header cannot hold non-ASCII text. */
    async createContentSpec(path: string, argument: object): Promise<StreamSpec> {
        const query = encodeQuery({ arg: JSON.stringify(argument) });
        const url = `${this.client.config.contentUrl}${path}?${query}`;
        const spec = await this.client.authorizeUrl(url);
        return { ...spec, headers: { ...spec.headers, ...this.getRootHeaders() } };
    }

    async updateRootNamespace(options?: RequestOptions): Promise<void> {
        const account = await fetchCurrentAccount(this.client, options);
        const rootNamespaceId = account.root_info.root_namespace_id;
        if (rootNamespaceId === this.rootNamespaceId) return;
        this.rootNamespaceId = rootNamespaceId;
        const { context } = this.client;
        context.saveConfig({ ...context.config, rootNamespaceId });
    }

    private getRootHeaders(): Record<string, string> {
        const root = this.rootNamespaceId;
        return root ? { 'Dropbox-API-Path-Root': JSON.stringify({ '.tag': 'root', root }) } : {};
    }
}
