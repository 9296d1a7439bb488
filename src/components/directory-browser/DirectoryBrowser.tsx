import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { VideoListProvider } from '@/components/videos/VideoListProvider';
import type { DirectoryRoute } from '@/hooks/browser/directoryRoute';
import { useDirectoryListing } from '@/hooks/browser/useDirectoryListing';
import { useDirectoryName } from '@/hooks/browser/useDirectoryName';
import { useDirectoryNavigation } from '@/hooks/browser/useDirectoryNavigation';
import { useTheme } from '@/hooks/useTheme';
import { getChildLocation } from '@/services/directories/directoryEntries';
import type { DirectoryLocation } from '@/types/directory';
import type { DirectoryEntry, SourceAccount } from '@/types/source';
import type { VideoFile } from '@/types/video';
import { toVideoFile } from '@/utils/videos';
import { Breadcrumbs } from './Breadcrumbs';
import { BrowserBanner } from './BrowserBanner';
import { BrowserHeader } from './BrowserHeader';
import { BrowserPlaceholder } from './BrowserPlaceholder';
import { DirectoryMenu } from './DirectoryMenu';
import { EntryList, type BrowserRow } from './EntryList';
import { ScanCard } from './ScanCard';

/** Subtitle files get no row. Video ids are left to the rows that mount. */
function useRows(
    accountId: string,
    entries: DirectoryEntry[] | null,
): { rows: BrowserRow[]; videos: VideoFile[] } {
    const directories = entries?.filter(({ isDirectory }) => isDirectory) ?? [];
    const videos = entries?.flatMap((entry) => toVideoFile(accountId, entry) ?? []) ?? [];
    return { rows: [...directories, ...videos], videos };
}

interface DirectoryBrowserProps extends DirectoryRoute {
    account: SourceAccount;
}

export function DirectoryBrowser({
    account,
    location,
    highlightedFileKey,
}: DirectoryBrowserProps): ReactElement {
    const { tw } = useTheme();
    const { provider } = account;
    const title = useDirectoryName()(location);
    const state = useDirectoryListing(account, location);
    const { rows, videos } = useRows(account.id, state.entries);
    const { openChild, openAncestor } = useDirectoryNavigation(location);
    const [menuLocation, setMenuLocation] = useState<DirectoryLocation | null>(null);

    return (
        <VideoListProvider videos={videos} title={title}>
            <BrowserHeader
                provider={provider}
                location={location}
                videos={videos}
                onRefresh={() => void state.refresh()}
            />
            {location.breadcrumbs.length > 0 && (
                <Breadcrumbs provider={provider} location={location} onSelect={openAncestor} />
            )}
            {(state.listing !== null || rows.length > 0) && (
                <View style={tw`px-4 pb-1`}>
                    <BrowserBanner account={account} state={state} />
                </View>
            )}
            {rows.length > 0 ? (
                <EntryList
                    rows={rows}
                    highlightedFileKey={highlightedFileKey}
                    isLoadingMore={state.isLoading && state.listing === null}
                    onRefresh={state.refresh}
                    onOpenDirectory={openChild}
                    onOpenDirectoryMenu={(entry) =>
                        setMenuLocation(getChildLocation(location, entry))
                    }
                />
            ) : (
                <View style={tw`flex-1`}>
                    <BrowserPlaceholder account={account} state={state} />
                </View>
            )}
            <ScanCard />
            <DirectoryMenu
                isVisible={menuLocation !== null}
                provider={provider}
                location={menuLocation ?? location}
                onClose={() => setMenuLocation(null)}
            />
        </VideoListProvider>
    );
}
