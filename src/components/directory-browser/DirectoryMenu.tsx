import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { useDirectoryName } from '@/hooks/browser/useDirectoryName';
import { useIsScanRunning } from '@/hooks/browser/useScan';
import { useServices } from '@/hooks/useServices';
import type { DirectoryLocation } from '@/types/directory';
import type { ProviderId } from '@/types/source';

interface DirectoryMenuProps {
    isVisible: boolean;
    provider: ProviderId;
    location: DirectoryLocation;
    /** Listed before the scan actions. */
    leadingActions?: SheetAction[];
    onClose: () => void;
}

export function DirectoryMenu({
    provider,
    location,
    leadingActions = [],
    ...props
}: DirectoryMenuProps): ReactElement {
    const { t } = useTranslation();
    const { scans } = useServices();
    const getDirectoryName = useDirectoryName();
    const isScanRunning = useIsScanRunning();
    const scanActionProps = {
        disabled: isScanRunning,
        description: t(`browser.menu.${isScanRunning ? 'scanRunning' : 'includesSubdirectories'}`),
    };
    return (
        <ActionSheet
            {...props}
            title={getDirectoryName(location)}
            actions={[
                ...leadingActions,
                {
                    ...scanActionProps,
                    label: t('browser.menu.addToLibrary'),
                    leading: 'add-circle-outline',
                    onPress: () => void scans.startScan(location, 'library'),
                },
                provider !== 'local' && {
                    ...scanActionProps,
                    label: t('browser.menu.download'),
                    leading: 'download-outline',
                    onPress: () => void scans.startScan(location, 'download'),
                },
            ]}
        />
    );
}
