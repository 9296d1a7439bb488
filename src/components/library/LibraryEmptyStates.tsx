import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { useOpenDirectory } from '@/hooks/browser/useOpenDirectory';
import { useTheme } from '@/hooks/useTheme';
import type { SourceAccount } from '@/types/source';

/** `account` is the source filter's choice, or null for every account. */
export function NoSavedVideos({ account }: { account: SourceAccount | null }): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const openDirectory = useOpenDirectory();
    const action = account
        ? {
              label: t('library.noSourceVideos.action', { source: account.label }),
              onPress: () => openDirectory({ accountId: account.id, breadcrumbs: [] }),
          }
        : { label: t('library.noVideos.action'), onPress: () => router.navigate('/sources') };
    return (
        <View style={tw`pt-10`}>
            <EmptyState
                illustration="film-outline"
                title={t(account ? 'library.noSourceVideos.title' : 'library.noVideos.title')}
                message={t('library.noVideos.message')}
                action={action}
            />
        </View>
    );
}

/** `onClearFilter` is set while a source filter narrows the search. */
export function NoResults({ onClearFilter }: { onClearFilter?: () => void }): ReactElement {
    const { t } = useTranslation();
    return (
        <EmptyState
            illustration="search"
            title={t('library.search.emptyTitle')}
            message={t('library.search.emptyMessage')}
            action={
                onClearFilter && {
                    label: t('library.search.searchAllSources'),
                    onPress: onClearFilter,
                }
            }
        />
    );
}
