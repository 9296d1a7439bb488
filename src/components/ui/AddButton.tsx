import type { ReactElement } from 'react';
import { useTextLayout } from '@/hooks/useTextLayout';
import { useTheme } from '@/hooks/useTheme';
import { Button, type ButtonProps } from './Button';

/** The action of a `PageHeader`. It shows only its icon where the label would not fit. */
export function AddButton(props: ButtonProps): ReactElement {
    const { tw } = useTheme();
    const { isNarrow } = useTextLayout();
    return (
        <Button
            variant="inverse"
            size="small"
            icon="add"
            isLabelHidden={isNarrow}
            style={isNarrow && tw`w-11 px-0`}
            {...props}
        />
    );
}
