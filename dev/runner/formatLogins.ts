import type { StandIns } from '../servers/startStandIns';

export function formatLogins({ webdav, s3 }: StandIns): string {
    return `
Test logins, for Sources > Add source

  WebDAV       URL         ${webdav.login.url}
               Username    ${webdav.login.username}
               Password    ${webdav.login.password}

  S3 storage   Preset      MinIO
               Endpoint    ${s3.login.endpoint}
               Region      ${s3.login.region}
               Bucket      ${s3.login.bucket}
               Access key  ${s3.login.accessKeyId}
               Secret      ${s3.login.secretKey}

  Google Drive, OneDrive, Dropbox and Yandex Disk open a stand-in consent page.
  Sync accepts any email address. Its sign-in code is printed here.
`;
}
