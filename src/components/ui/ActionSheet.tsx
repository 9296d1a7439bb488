import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction extends ListRowProps {
    onPress: () => void;
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
    /** Falsy items are skipped, so an action can be conditional. */
    actions: (SheetAction | false | null | undefined)[];
}

/** A menu. It closes before the chosen action runs. */
export function ActionSheet({ actions, ...props }: ActionSheetProps): ReactElement {
    return (
        <Sheet {...props}>
            {actions.map(
                (action) =>
                    action && (
                        <ListRow
                            key={action.label}
                            {...action}
                            onPress={() => {
                                props.onClose();
                                action.onPress();
                            }}
                        />
                    ),
            )}
        </Sheet>
    );
}
