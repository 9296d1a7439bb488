import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { OfflineBanner } from '@/components/videos/OfflineBanner';
import type { GetExtraActions } from '@/components/videos/VideoActionsSheet';
import { VideoListProvider } from '@/components/videos/VideoListProvider';
import { VideoRow } from '@/components/videos/VideoRow';
import { useDirectoryName } from '@/hooks/browser/useDirectoryName';
import { useOpenDirectory } from '@/hooks/browser/useOpenDirectory';
import { useLibrarySearch } from '@/hooks/library/useLibrarySearch';
import { useAccounts } from '@/hooks/useAccounts';
import { useDeviceSetting } from '@/hooks/useSettings';
import { useTheme } from '@/hooks/useTheme';
import type { LibraryItem } from '@/services/library/LibraryIndex';
import { type ListedVideo } from '@/services/search/SearchService';
import { getFileAddress } from '@/utils/videos';
import { ContinueWatching } from './ContinueWatching';
import { NoResults, NoSavedVideos } from './LibraryEmptyStates';
import { SectionTitle } from './SectionTitle';
import { SourceFilter } from './SourceFilter';

type SectionName = 'inLibrary' | 'inFolders';
type Row = SectionName | LibraryItem | ListedVideo;

function toSection(name: SectionName, rows: readonly Row[]): Row[] {
    return rows.length > 0 ? ([name] as Row[]).concat(rows) : [];
}

/** The saved videos, or with a `query` the matches among them and in the cached listings. */
export function LibraryList({ query }: { query: string }): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const openDirectory = useOpenDirectory();
    const sort = useDeviceSetting('librarySort');
    const accounts = useAccounts();
    const [chosenAccountId, setChosenAccountId] = useState<string | null>(null);
    // The filter lapses when its account is removed.
    const account =
        (accounts.length > 1 && accounts.find(({ id }) => id === chosenAccountId)) || null;
    const accountId = account?.id ?? null;
    const { isSearching, savedMatches, listedMatches, listings } = useLibrarySearch(
        query,
        accountId,
    );
    const listRef = useRef<FlashListRef<Row>>(null);

    useScrollToTop(listRef);
    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [query, sort]);

    const rows: readonly Row[] = isSearching
        ? toSection('inLibrary', savedMatches).concat(toSection('inFolders', listedMatches))
        : savedMatches;
    const videos = [...savedMatches, ...listedMatches].map(({ video }) => video);

    const getExtraActions: GetExtraActions = ([file, secondFile]) => {
        const listedVideo = file && !secondFile && listings.listedVideos.get(getFileAddress(file));
        return [
            listedVideo && {
                label: t('library.search.showInFolder'),
                leading: 'folder-open-outline',
                onPress: () =>
                    openDirectory(listedVideo.location, { highlightedFileKey: file.fileKey }),
            },
        ];
    };

    const header = (
        <>
            <OfflineBanner />
            {isSearching && listings.hasFailed && (
                <Banner
                    tone="danger"
                    message={t('library.search.foldersFailed')}
                    action={{ label: t('common.retry'), onPress: listings.reload }}
                    style={tw`mx-4 my-1`}
                />
            )}
            {!isSearching && <ContinueWatching />}
            {accounts.length > 1 && (
                <SourceFilter
                    accounts={accounts}
                    selectedAccountId={accountId}
                    onSelect={setChosenAccountId}
                />
            )}
        </>
    );

    function renderEmptyState(): ReactElement {
        if (!isSearching) return <NoSavedVideos account={account} />;
        if (listings.isLoading) return <SkeletonRows rowCount={3} />;
        return <NoResults onClearFilter={account ? () => setChosenAccountId(null) : undefined} />;
    }

    return (
        <VideoListProvider
            videos={videos}
            title={t('common.tabs.library')}
            getExtraActions={getExtraActions}>
            <FlashList
                ref={listRef}
                data={rows}
                keyExtractor={getRowKey}
                getItemType={(row) => typeof row}
                renderItem={({ item }) => <LibraryRow row={item} />}
                ListHeaderComponent={header}
                ListEmptyComponent={renderEmptyState()}
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={tw`pb-4`}
            />
        </VideoListProvider>
    );
}

function getRowKey(row: Row): string {
    return typeof row === 'string' ? row : getFileAddress(row.video);
}

function LibraryRow({ row }: { row: Row }): ReactElement {
    const { t } = useTranslation();
    const getDirectoryName = useDirectoryName();
    if (typeof row === 'string') return <SectionTitle title={t(`library.search.${row}`)} />;
    const isInSubdirectory = 'location' in row && row.location.breadcrumbs.length > 0;
    return (
        <VideoRow
            video={row.video}
            detail={isInSubdirectory ? getDirectoryName(row.location) : undefined}
        />
    );
}
