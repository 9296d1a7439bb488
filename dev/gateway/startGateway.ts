import cors from 'cors';
import express from 'express';
import type { AppConfig } from '@/types/appConfig';
import { loadSampleFiles, SAMPLE_DIRECTORY } from '../samples/loadSampleFiles';
import { startServer, type ListenOptions, type RunningServer } from '../servers/startServer';
import { createProxyRouter, type ProxyOptions } from './createProxyRouter';

export interface GatewayOptions extends ListenOptions, ProxyOptions {
    /** Read on each request. */
    appConfig: AppConfig;
    /** A web export to serve. */
    previewDirectory?: string;
}

/** Serves the dev entry's configuration, the preview's proxy, and the sample videos. */
export function startGateway(options: GatewayOptions): Promise<RunningServer> {
    const { appConfig, previewDirectory } = options;
    const app = express();
    app.get('/app-config.json', cors(), (_request, response) => {
        response.set('cache-control', 'no-store').json(appConfig);
    });
    app.use('/proxy', createProxyRouter(options));
    app.get('/samples.json', cors(), (_request, response) => {
        response.json(
            loadSampleFiles().map(({ content, thumbnail: _thumbnail, ...file }) => ({
                ...file,
                sizeBytes: content.length,
            })),
        );
    });
    app.use('/samples', cors(), express.static(SAMPLE_DIRECTORY));
    if (previewDirectory) {
        app.use(express.static(previewDirectory, { dotfiles: 'allow' }));
        app.use((_request, response) =>
            response.sendFile('index.html', { root: previewDirectory }),
        );
    }
    return startServer(app, options);
}
