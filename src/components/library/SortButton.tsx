import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useServices } from '@/hooks/useServices';
import { useDeviceSetting } from '@/hooks/useSettings';
import { useTheme } from '@/hooks/useTheme';
import type { LibrarySort } from '@/types/deviceSettings';

const SORTS: readonly LibrarySort[] = ['name', 'addedAt', 'lastPlayedAt'];

export function SortButton(): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { settings } = useServices();
    const selectedSort = useDeviceSetting('librarySort');
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    return (
        <>
            <IconButton
                icon="swap-vertical"
                iconSize={24}
                label={t('library.sort.title')}
                onPress={() => setIsSheetVisible(true)}
                style={tw`-me-3`}
            />
            <OptionSheet
                isVisible={isSheetVisible}
                onClose={() => setIsSheetVisible(false)}
                title={t('library.sort.title')}
                values={SORTS}
                selectedValue={selectedSort}
                getLabel={(sort) => t(`library.sort.${sort}`)}
                onSelect={(librarySort) => settings.updateDeviceSettings({ librarySort })}
            />
        </>
    );
}
