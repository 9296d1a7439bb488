import type { ReactElement } from 'react';
import { OptionRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
    values: readonly Value[];
    selectedValue: Value;
    getLabel: (value: Value) => string;
    onSelect: (value: Value) => void;
}

/** Picks one of `values`, then closes. */
export function OptionSheet<Value>({
    values,
    selectedValue,
    getLabel,
    onSelect,
    ...props
}: OptionSheetProps<Value>): ReactElement {
    return (
        <Sheet {...props}>
            {values.map((value, index) => (
                <OptionRow
                    key={index}
                    label={getLabel(value)}
                    isSelected={value === selectedValue}
                    onPress={() => {
                        props.onClose();
                        onSelect(value);
                    }}
                />
            ))}
        </Sheet>
    );
}
