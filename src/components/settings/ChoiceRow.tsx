import { useState, type ReactElement } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';

interface ChoiceRowProps<Value> {
    label: string;
    icon: IconName;
    values: readonly Value[];
    selectedValue: Value;
    getLabel: (value: Value) => string;
    onSelect: (value: Value) => void;
}

/** Shows a setting's value, and opens a sheet to change it. */
export function ChoiceRow<Value>({ label, icon, ...options }: ChoiceRowProps<Value>): ReactElement {
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    return (
        <>
            <ListRow
                hasChevron
                label={label}
                leading={icon}
                value={options.getLabel(options.selectedValue)}
                onPress={() => setIsSheetVisible(true)}
            />
            <OptionSheet
                title={label}
                isVisible={isSheetVisible}
                onClose={() => setIsSheetVisible(false)}
                {...options}
            />
        </>
    );
}
