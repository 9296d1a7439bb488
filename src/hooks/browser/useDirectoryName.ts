import { useTranslation } from 'react-i18next';
import { useAccounts } from '@/hooks/useAccounts';
import type { Breadcrumb, DirectoryLocation } from '@/types/directory';

type NamedDirectory = Pick<Breadcrumb, 'name' | 'virtualDirectory'>;

/** Returns the function that gives the displayed name of a breadcrumb or a directory entry. */
export function useEntryName(): (directory: NamedDirectory) => string {
    const { t } = useTranslation();
    return ({ name, virtualDirectory }) =>
        virtualDirectory
            ? t(`browser.virtualDirectories.${virtualDirectory}`)
            : name || t('browser.unnamedDirectory');
}

/** Returns the function that names a location. The root has the account's label. */
export function useDirectoryName(): (location: DirectoryLocation) => string {
    const accounts = useAccounts();
    const getEntryName = useEntryName();
    return ({ accountId, breadcrumbs }) =>
        getEntryName(
            breadcrumbs.at(-1) ?? {
                name: accounts.find(({ id }) => id === accountId)?.label ?? '',
            },
        );
}
