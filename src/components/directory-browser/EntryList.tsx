import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { VideoRow } from '@/components/videos/VideoRow';
import { useTheme } from '@/hooks/useTheme';
import type { DirectoryEntry } from '@/types/source';
import type { VideoFile } from '@/types/video';
import { DirectoryRow } from './DirectoryRow';

export type BrowserRow = DirectoryEntry | VideoFile;

interface EntryListProps {
    rows: BrowserRow[];
    highlightedFileKey?: string;
    isLoadingMore: boolean;
    onRefresh: () => Promise<void>;
    onOpenDirectory: (entry: DirectoryEntry) => void;
    onOpenDirectoryMenu: (entry: DirectoryEntry) => void;
}

export function EntryList({
    rows,
    highlightedFileKey,
    isLoadingMore,
    onRefresh,
    onOpenDirectory,
    onOpenDirectoryMenu,
}: EntryListProps): ReactElement {
    const { tw, colors } = useTheme();
    const { t } = useTranslation();
    const highlightedIndex = rows.findIndex(({ fileKey }) => fileKey === highlightedFileKey);
    return (
        <FlashList
            data={rows}
            keyExtractor={({ fileKey }) => fileKey}
            getItemType={(row) => ('ext' in row ? 'video' : 'directory')}
            renderItem={({ item: row }) =>
                'ext' in row ? (
                    <VideoRow
                        video={row}
                        variant="file"
                        isHighlighted={row.fileKey === highlightedFileKey}
                    />
                ) : (
                    <DirectoryRow
                        entry={row}
                        onOpen={onOpenDirectory}
                        onOpenMenu={onOpenDirectoryMenu}
                    />
                )
            }
            initialScrollIndex={highlightedIndex > 0 ? highlightedIndex : undefined}
            // Later pages sort in above the first row, and the list must stay at its top.
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={<PullToRefresh onRefresh={onRefresh} />}
            contentContainerStyle={tw`pb-4`}
            ListFooterComponent={
                isLoadingMore ? (
                    <ActivityIndicator
                        aria-label={t('browser.loadingMore')}
                        color={colors.textSecondary}
                        style={tw`py-4`}
                    />
                ) : null
            }
        />
    );
}
