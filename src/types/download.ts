import type { Video } from './video';

/** `paused` is the user's choice. A download that waits for its source or for Wi-Fi is `queued`. */
export type DownloadState = 'queued' | 'running' | 'paused' | 'done' | 'failed';

export type DownloadFailure =
    | 'notEnoughSpace'
    | 'writeFailed'
    | 'stalled'
    | 'interrupted'
    | 'fileChanged'
    | 'notVideo'
    | 'fileMissing'
    | 'notFound'
    | 'accessDenied'
    | 'fileArchived'
    | 'quotaExceeded'
    | 'untrustedCertificate'
    | 'clockSkew'
    | 'sourceFailed';

/** Identifies the content of a remote file. A field is null when the server does not send it. */
export interface RemoteVersion {
    /** The `ETag`, or else `Last-Modified`. */
    validator: string | null;
    sizeBytes: number | null;
}

export interface Download {
    /** The video id. */
    id: string;
    video: Video;
    state: DownloadState;
    /** As of the last state change. `TransferProgress` has the value of a running download. */
    bytesDone: number;
    /** The listed size until the server states the exact one. */
    bytesTotal: number | null;
    /** Downloads start in ascending order. */
    sequenceNumber?: number;
    /** What the partial file holds a prefix of. Absent before the first response. */
    remoteVersion?: RemoteVersion;
    /** True until the subtitle files are saved, which happens after the video is `done`. */
    needsSidecars?: boolean;
    /** Present in state `failed`. */
    failure?: DownloadFailure;
}

/** The state of a running download. Never persisted. */
export interface TransferProgress {
    /** The video id. */
    id: string;
    bytesDone: number;
    /** Null until enough of the transfer has been measured. */
    bytesPerSecond: number | null;
    /** Present while the download waits to retry. */
    failure?: DownloadFailure;
}

export type WaitReason =
    | 'offline'
    | 'needsWifi'
    | 'needsConnection'
    | 'needsReauth'
    | 'onAnotherDevice'
    | 'sourceRemoved'
    | 'untrustedNetwork'
    | 'unreachable'
    | 'rateLimited';

/** Why an account's queued downloads cannot start. Never persisted. */
export interface AccountWait {
    /** The account id. */
    id: string;
    reason: WaitReason;
}
