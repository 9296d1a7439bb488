import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { createTestWebDavProvider } from '@test/fixtures/serverProviders';

const OPENSSL_ARGUMENTS = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout -';

it('reports a self-signed certificate, and sends that server no request', async () => {
    const pem = execFileSync('openssl', OPENSSL_ARGUMENTS.split(' '), { stdio: 'pipe' });
    const handleRequest = jest.fn();
    const server = createServer({ key: pem, cert: pem }, handleRequest).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const url = `127.0.0.1:${(server.address() as AddressInfo).port}`;
    const provider = createTestWebDavProvider({ url, username: 'viewer', password: 'secret' });

    const attempt = provider.testConnection().finally(() => server.close());

    await expect(attempt).rejects.toMatchObject({ kind: 'untrustedCertificate' });
    expect(handleRequest).not.toHaveBeenCalled();
});
