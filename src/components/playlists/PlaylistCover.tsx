import type { ReactElement } from 'react';
import { View } from 'react-native';
import { VideoThumbnail } from '@/components/thumbnails/VideoThumbnail';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/hooks/useTheme';
import type { PlaylistItem } from '@/services/playlists/PlaylistService';

const GRID_CELL_COUNT = 4;
const GRID_GAP = 2;

interface PlaylistCoverProps {
    items: readonly PlaylistItem[];
    /** The height is 9/16 of it. */
    width: number;
}

/** The first four videos in a grid, or the first video alone while there are fewer. */
export function PlaylistCover({ items, width }: PlaylistCoverProps): ReactElement {
    const { tw } = useTheme();
    const isGrid = items.length >= GRID_CELL_COUNT;
    const cells = items.slice(0, isGrid ? GRID_CELL_COUNT : 1);
    return (
        <View
            aria-hidden
            style={[
                tw`flex-row flex-wrap content-center items-center justify-center overflow-hidden rounded-lg bg-fill`,
                { width, height: (width * 9) / 16, gap: GRID_GAP },
            ]}>
            {cells.length === 0 && <Icon name="list" color="textSecondary" />}
            {cells.map(({ id, video }) => (
                <VideoThumbnail
                    key={id}
                    video={video}
                    width={isGrid ? Math.floor((width - GRID_GAP) / 2) : width}
                    showsDuration={false}
                    showsProgress={false}
                    style={tw`rounded-none`}
                />
            ))}
        </View>
    );
}
