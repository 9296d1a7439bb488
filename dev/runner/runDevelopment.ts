/** `npm run dev`: starts Expo with the dev entry, the stand-in servers and the sync server. */
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { startGateway } from '../gateway/startGateway';
import { loadSampleFiles } from '../samples/loadSampleFiles';
import { FileTree } from '../servers/FileTree';
import { startStandIns } from '../servers/startStandIns';
import { startSyncBackend, type SyncBackend } from '../sync/startSyncBackend';
import { findLanAddress } from './findLanAddress';
import { formatLogins } from './formatLogins';

const LOOPBACK_HOST = '127.0.0.1';
const PORTS = { expo: 8081, gateway: 8090, webdav: 8091, s3: 8092, sync: 5001 };

function getHost(): string {
    const { values } = parseArgs({
        options: { phone: { type: 'boolean' }, host: { type: 'string' } },
    });
    return values.host?.trim() ?? (values.phone ? findLanAddress() : LOOPBACK_HOST);
}

/** A signed-out viewer needs no server, so a failure here leaves the rest running. */
async function startOptionalSyncBackend(host: string): Promise<SyncBackend | null> {
    try {
        const backend = await startSyncBackend({
            host,
            port: PORTS.sync,
            onSignInCode: (address, code) => console.log(`Sign-in code for ${address}: ${code}`),
        });
        console.log(`Sync server: ${backend.url}`);
        return backend;
    } catch (error) {
        console.warn(`Sign-in and sync are off. ${(error as Error).message}`);
        return null;
    }
}

function startExpo(host: string, gatewayUrl: string): ChildProcess {
    const hostOption = host === LOOPBACK_HOST ? '--localhost' : '--lan';
    const cliArguments = ['start', '--go', hostOption, '--port', String(PORTS.expo)];
    return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
        cwd: path.join(__dirname, '..'),
        stdio: 'inherit',
        env: {
            ...process.env,
            EXPO_OFFLINE: '1',
            EXPO_NO_TELEMETRY: '1',
            // Metro has no URL for a lazy bundle outside dev/, such as the phone's device services.
            EXPO_NO_METRO_LAZY: '1',
            EXPO_UNSTABLE_HEADLESS: '1',
            EXPO_PUBLIC_DEV_GATEWAY_URL: gatewayUrl,
            REACT_NATIVE_PACKAGER_HOSTNAME: host,
        },
    });
}

async function runDevelopment(): Promise<void> {
    const host = getHost();
    const standIns = await startStandIns({
        files: new FileTree(loadSampleFiles()),
        host,
        ports: PORTS,
    });
    const gateway = await startGateway({
        host,
        port: PORTS.gateway,
        allowedHosts: [
            host,
            ...(process.env.DEV_PROXY_HOSTS?.toLowerCase().match(/[^\s,]+/g) ?? []),
        ],
        appConfig: {
            syncServerUrl: `http://${host}:${PORTS.sync}`,
            oauth: standIns.oauth.oauthConfig,
        },
    });
    console.log(formatLogins(standIns));
    console.log(`Browser preview: http://${host}:${PORTS.expo}\n`);

    const syncBackend = startOptionalSyncBackend(host);
    const expo = startExpo(host, gateway.url);
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
    const [exitCode] = await once(expo, 'exit');

    await Promise.all([standIns.close(), gateway.close(), (await syncBackend)?.close()]);
    process.exit(exitCode ?? 0);
}

runDevelopment().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
});
