import * as ExpoMediaLibrary from 'expo-media-library';
import { createExpoMediaLibrary } from './mediaLibrary';

const mockAssets = [
    { id: 'ph://1', albumId: 'camera', mediaType: 'video', filename: 'a.MOV', duration: 1500 },
    { id: 'ph://2', albumId: 'photos', mediaType: 'image', filename: 'b.jpg' },
    { id: 'ph://3', albumId: 'camera', mediaType: 'video', filename: 'c.mp4' },
    { id: 'ph://4', albumId: 'trips', mediaType: 'video', filename: 'd.mp4' },
].map((asset) => ({ ...asset, creationTime: 1000, modificationTime: null }));

jest.mock('expo-media-library', () => {
    class Album {
        id: string;
        constructor(id: string) {
            this.id = id;
        }
        static getAll = async () => ['camera', 'photos', 'trips'].map((id) => new Album(id));
        getTitle = async () => this.id.toUpperCase();
    }
    class Query {
        assets = mockAssets;
        keepAssets(assets: typeof mockAssets) {
            this.assets = assets;
            return this;
        }
        eq = (field: 'mediaType', value: string) =>
            this.keepAssets(this.assets.filter((asset) => asset[field] === value));
        album = (album: Album) =>
            this.keepAssets(this.assets.filter((asset) => asset.albumId === album.id));
        orderBy = () => this;
        offset = (offset: number) => this.keepAssets(this.assets.slice(offset));
        limit = (limit: number) => this.keepAssets(this.assets.slice(0, limit));
        exeForMetadata = async () => this.assets;
    }
    return {
        Album,
        Query,
        AssetField: { MEDIA_TYPE: 'mediaType', CREATION_TIME: 'creationTime' },
        MediaType: { VIDEO: 'video' },
        requestPermissionsAsync: jest.fn(),
    };
});

const requestPermissions = ExpoMediaLibrary.requestPermissionsAsync as jest.Mock;
const mediaLibrary = createExpoMediaLibrary();

it.each([
    [{ granted: true, accessPrivileges: 'all' }, 'granted'],
    [{ granted: true }, 'granted'],
    [{ granted: true, accessPrivileges: 'limited' }, 'limited'],
    [{ granted: false, accessPrivileges: 'none' }, 'denied'],
])('maps the permission response %j to %s', async (response, expectedPermission) => {
    requestPermissions.mockResolvedValue(response);

    expect(await mediaLibrary.requestPermission()).toBe(expectedPermission);
});

it('requests read access to videos only', async () => {
    requestPermissions.mockResolvedValue({ granted: true });

    await mediaLibrary.requestPermission();

    expect(requestPermissions).toHaveBeenLastCalledWith(false, ['video']);
});

it('omits albums that hold no video', async () => {
    expect(await mediaLibrary.listAlbums()).toEqual([
        { id: 'camera', title: 'CAMERA' },
        { id: 'trips', title: 'TRIPS' },
    ]);
});

it.each([
    [{ albumId: null, offset: 1, limit: 5 }, ['ph://3', 'ph://4']],
    [{ albumId: 'camera', offset: 0, limit: 5 }, ['ph://1', 'ph://3']],
])('lists the videos of %j', async (query, expectedIds) => {
    const videos = await mediaLibrary.listVideos(query);

    expect(videos.map(({ id }) => id)).toEqual(expectedIds);
});

it('uses the creation time when an asset has no modification time', async () => {
    expect(await mediaLibrary.listVideos({ albumId: null, offset: 0, limit: 1 })).toEqual([
        { id: 'ph://1', fileName: 'a.MOV', sizeBytes: null, durationMs: 1500, modifiedAtMs: 1000 },
    ]);
});
