import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useEntryName } from '@/hooks/browser/useDirectoryName';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import type { DirectoryEntry, VirtualDirectory } from '@/types/source';

const VIRTUAL_DIRECTORY_ICONS: Record<VirtualDirectory, IconName> = {
    sharedWithMe: 'people',
    sharedDrives: 'albums',
    allVideos: 'film',
};

interface DirectoryRowProps {
    entry: DirectoryEntry;
    onOpen: (entry: DirectoryEntry) => void;
    onOpenMenu: (entry: DirectoryEntry) => void;
}

export function DirectoryRow({ entry, onOpen, onOpenMenu }: DirectoryRowProps): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { formatDate } = useFormat();
    const name = useEntryName()(entry);
    const { virtualDirectory, modifiedAt } = entry;
    return (
        <Pressable
            aria-label={t('browser.directoryLabel', { name })}
            accessibilityActions={[{ name: 'longpress', label: t('browser.menu.open') }]}
            onAccessibilityAction={() => onOpenMenu(entry)}
            onPress={() => onOpen(entry)}
            onLongPress={() => onOpenMenu(entry)}
            style={tw`flex-row items-center gap-3 px-4 py-2`}>
            <View style={tw`h-12 w-12 items-center justify-center rounded-xl bg-fill`}>
                <Icon
                    name={virtualDirectory ? VIRTUAL_DIRECTORY_ICONS[virtualDirectory] : 'folder'}
                    color="textSecondary"
                />
            </View>
            <View style={tw`flex-1 gap-0.5`}>
                <Text variant="rowTitle" numberOfLines={2}>
                    {name}
                </Text>
                {modifiedAt !== null && (
                    <Text variant="metadata" color="textSecondary">
                        {formatDate(modifiedAt)}
                    </Text>
                )}
            </View>
            <Icon name="chevron-forward" size={18} color="textSecondary" />
        </Pressable>
    );
}
