import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ProviderGlyph } from '@/components/ui/ProviderIcon';
import type { SourceAccount } from '@/types/source';

interface SourceFilterProps {
    accounts: readonly SourceAccount[];
    /** Null for every account. */
    selectedAccountId: string | null;
    onSelect: (accountId: string | null) => void;
}

export function SourceFilter({
    accounts,
    selectedAccountId,
    onSelect,
}: SourceFilterProps): ReactElement {
    const { t } = useTranslation();
    return (
        <ChipRow label={t('library.filterBySource')}>
            <Chip
                label={t('library.allSources')}
                isSelected={selectedAccountId === null}
                onPress={() => onSelect(null)}
            />
            {accounts.map(({ id, label, provider }) => (
                <Chip
                    key={id}
                    label={label}
                    isSelected={id === selectedAccountId}
                    onPress={() => onSelect(id)}
                    renderIcon={(color) => <ProviderGlyph provider={provider} color={color} />}
                />
            ))}
        </ChipRow>
    );
}
