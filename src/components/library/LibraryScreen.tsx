import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { PageHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/TextField';
import { useLibraryItems } from '@/hooks/library/useLibraryItems';
import { useAccounts } from '@/hooks/useAccounts';
import { useTheme } from '@/hooks/useTheme';
import { LibraryList } from './LibraryList';
import { ProviderFan } from './ProviderFan';
import { SortButton } from './SortButton';

export function LibraryScreen(): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const [query, setQuery] = useState('');
    // The field shows each keystroke before the list follows.
    const deferredQuery = useDeferredValue(query);
    const hasVideos = useLibraryItems().length > 0;
    const hasAccounts = useAccounts().length > 0;
    return (
        <Screen>
            <PageHeader title={t('common.tabs.library')}>{hasVideos && <SortButton />}</PageHeader>
            {hasVideos || hasAccounts ? (
                <>
                    <View style={tw`px-4 pb-2`}>
                        <SearchField
                            value={query}
                            onChangeText={setQuery}
                            placeholder={t('library.searchPlaceholder')}
                        />
                    </View>
                    <LibraryList query={deferredQuery} />
                </>
            ) : (
                <EmptyState
                    illustration={<ProviderFan />}
                    title={t('library.noSources.title')}
                    message={t('library.noSources.message')}
                    action={{
                        label: t('sources.empty.action'),
                        onPress: () => router.navigate('/sources?add=1'),
                    }}
                />
            )}
        </Screen>
    );
}
