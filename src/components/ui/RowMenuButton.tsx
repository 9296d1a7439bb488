import type { ComponentProps, ReactElement } from 'react';
import { IconButton } from './IconButton';

type RowMenuButtonProps = Pick<ComponentProps<typeof IconButton>, 'label' | 'onPress' | 'style'>;

/** Opens the menu of a row or a card. */
export function RowMenuButton(props: RowMenuButtonProps): ReactElement {
    return <IconButton icon="ellipsis-vertical" iconSize={18} color="textSecondary" {...props} />;
}
