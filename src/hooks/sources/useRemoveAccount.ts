import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import type { DialogAction } from '@/stores/feedbackStore';
import type { AccountRemoval, SourceAccount } from '@/types/source';

/** A local account that this phone gave up could never be connected again. */
function hasRemoteConnection({ config }: SourceAccount): boolean {
    return config !== null && config.provider !== 'local';
}

/** Asks for a confirmation that gives the counts, then removes the account. */
export function useRemoveAccount(): (account: SourceAccount) => Promise<void> {
    const { accountRemoval, stores } = useServices();
    const { askChoice, showToast } = useFeedback();
    const { formatSize } = useFormat();
    const { t } = useTranslation();

    function listConsequences(account: SourceAccount, isSignedIn: boolean): string[] {
        const { libraryVideoCount, downloadCount, downloadSizeBytes, playlistItemCount } =
            accountRemoval.getRemovalSummary(account.id);
        const libraryKey = isSignedIn ? 'syncedLibraryVideos' : 'libraryVideos';
        const size = formatSize(downloadSizeBytes);
        return compact([
            hasRemoteConnection(account) && t('sources.remove.credentials'),
            downloadCount > 0 && t('sources.remove.downloads', { count: downloadCount, size }),
            libraryVideoCount > 0
                ? t(`sources.remove.${libraryKey}`, { count: libraryVideoCount })
                : isSignedIn && t('sources.remove.allDevices'),
            playlistItemCount > 0 &&
                t('sources.remove.playlistItems', { count: playlistItemCount }),
        ]);
    }

    return async (account) => {
        const source = account.label;
        const isSignedIn = stores.syncMeta.getState().userId !== null;
        const actions: DialogAction<AccountRemoval['scope']>[] = [
            {
                label: t(isSignedIn ? 'sources.remove.everywhere' : 'common.remove'),
                choice: 'everywhere',
                isDestructive: true,
            },
        ];
        if (isSignedIn && hasRemoteConnection(account)) {
            actions.unshift({ label: t('sources.remove.disconnect'), choice: 'device' });
        }
        const scope = await askChoice({
            title: t('sources.remove.title', { source }),
            details: listConsequences(account, isSignedIn),
            message: t('sources.remove.originalsKept'),
            actions,
        });
        if (scope === null) return;
        const outcome = scope === 'device' ? 'disconnected' : 'removed';
        try {
            await accountRemoval.removeAccount(account.id, scope);
            showToast({ message: t(`sources.remove.${outcome}`, { source }) });
        } catch {
            showToast({ message: t('sources.remove.failed', { source }), tone: 'danger' });
        }
    };
}
