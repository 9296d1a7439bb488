import { createHash } from 'node:crypto';
import { mkdir, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileTree } from '@dev/servers/FileTree';
import type { RunningServer } from '@dev/servers/startServer';
import type { WebDavLogin } from '@dev/servers/webdav/startWebDavServer';
import { startServerProcess } from './startServerProcess';

const USERNAME = 'viewer';
const PASSWORD = 'pässword 密码';
const APACHE_MODULES =
    'mpm_event authn_core authn_file authz_core authz_user auth_basic dav dav_fs';
/** Debian's `nobody` and `nogroup`. Apache ignores it unless it starts as root. */
const UNPRIVILEGED_ID = 65534;

export interface WebDavProcess extends RunningServer {
    login: WebDavLogin;
}

/** Writes `files` to `data/dav`, the password to `htpasswd`, and `config` to `server.conf`. */
async function writeShare(directory: string, files: FileTree, config: string): Promise<string> {
    for (const file of files.listDescendants('')) {
        const filePath = path.join(directory, 'data/dav', file.path);
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, file.content);
        await utimes(filePath, new Date(file.modifiedAt), new Date(file.modifiedAt));
    }
    const passwordHash = createHash('sha1').update(PASSWORD).digest('base64');
    await writeFile(path.join(directory, 'htpasswd'), `${USERNAME}:{SHA}${passwordHash}\n`);
    const configPath = path.join(directory, 'server.conf');
    await writeFile(configPath, config);
    return configPath;
}

function addLogin(server: RunningServer): WebDavProcess {
    const login = { url: `${server.url}/dav/`, username: USERNAME, password: PASSWORD };
    return { ...server, login };
}

function renderApacheConfig(directory: string, port: number): string {
    const loadDirectives = APACHE_MODULES.split(' ').map(
        (name) => `LoadModule ${name}_module /usr/lib/apache2/modules/mod_${name}.so`,
    );
    return `${loadDirectives.join('\n')}
        ServerName 127.0.0.1
        Listen 127.0.0.1:${port}
        PidFile httpd.pid
        DefaultRuntimeDir .
        ErrorLog httpd.log
        User #${UNPRIVILEGED_ID}
        Group #${UNPRIVILEGED_ID}
        DocumentRoot "${directory}/data"
        <Directory "${directory}/data">
            Dav On
            AuthType Basic
            AuthName dav
            AuthUserFile htpasswd
            Require valid-user
        </Directory>\n`;
}

function renderNginxConfig(port: number): string {
    return `load_module /usr/lib/nginx/modules/ngx_http_dav_ext_module.so;
        daemon off;
        pid nginx.pid;
        events {}
        http {
            access_log off;
            client_body_temp_path body;
            proxy_temp_path proxy;
            fastcgi_temp_path fastcgi;
            uwsgi_temp_path uwsgi;
            scgi_temp_path scgi;
            server {
                listen 127.0.0.1:${port};
                root data;
                dav_ext_methods PROPFIND OPTIONS;
                auth_basic dav;
                auth_basic_user_file htpasswd;
            }
        }\n`;
}

/** Serves `files` with mod_dav from Debian's apache2. */
export function startApache({ files }: { files: FileTree }): Promise<WebDavProcess> {
    return startServerProcess({
        program: 'apache2',
        async prepareArguments(directory, port) {
            const config = renderApacheConfig(directory, port);
            const configPath = await writeShare(directory, files, config);
            return ['-d', directory, '-f', configPath, '-DFOREGROUND'];
        },
    }).then(addLogin);
}

/** Serves `files` with Debian's nginx and libnginx-mod-http-dav-ext. */
export function startNginx({ files }: { files: FileTree }): Promise<WebDavProcess> {
    return startServerProcess({
        program: 'nginx',
        async prepareArguments(directory, port) {
            const configPath = await writeShare(directory, files, renderNginxConfig(port));
            return ['-p', directory, '-c', configPath, '-e', 'stderr'];
        },
    }).then(addLogin);
}
