import {
    addListener,
    Album,
    AssetField,
    getPermissionsAsync,
    MediaType,
    presentPermissionsPicker,
    Query,
    requestPermissionsAsync,
    type PermissionResponse,
} from 'expo-media-library';
import type { MediaLibrary, MediaPermission } from '@/platform/mediaLibrary';

const IS_WRITE_ONLY = false;

function toMediaPermission({ granted, accessPrivileges }: PermissionResponse): MediaPermission {
    if (accessPrivileges === 'limited') return 'limited';
    return granted ? 'granted' : 'denied';
}

function createVideoQuery(album: Album | null): Query {
    const query = new Query().eq(AssetField.MEDIA_TYPE, MediaType.VIDEO);
    return album ? query.album(album) : query;
}

export function createExpoMediaLibrary(): MediaLibrary {
    return {
        getPermission: async () =>
            toMediaPermission(await getPermissionsAsync(IS_WRITE_ONLY, ['video'])),
        requestPermission: async () =>
            toMediaPermission(await requestPermissionsAsync(IS_WRITE_ONLY, ['video'])),
        selectMoreVideos: () => presentPermissionsPicker(['video']),
        async listAlbums() {
            const albums = await Promise.all(
                (await Album.getAll()).map(async (album) => {
                    const videos = await createVideoQuery(album).limit(1).exeForMetadata();
                    return videos.length > 0 ? { id: album.id, title: await album.getTitle() } : [];
                }),
            );
            return albums.flat();
        },
        async listVideos({ albumId, offset, limit }) {
            const assets = await createVideoQuery(albumId === null ? null : new Album(albumId))
                .orderBy({ key: AssetField.CREATION_TIME, ascending: false })
                .offset(offset)
                .limit(limit)
                .exeForMetadata();
            return assets.map((asset) => ({
                id: asset.id,
                fileName: asset.filename,
                // The metadata has no size, and reading each file for it would block the listing.
                sizeBytes: null,
                durationMs: asset.duration,
                modifiedAtMs: asset.modificationTime ?? asset.creationTime,
            }));
        },
        // An asset id is a ph:// URI on iOS and a content:// URI on Android.
        getVideoUri: (videoId) => videoId,
        subscribe(listener) {
            const subscription = addListener(listener);
            return () => subscription.remove();
        },
    };
}
