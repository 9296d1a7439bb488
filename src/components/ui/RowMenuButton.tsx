import type { ReactElement } from 'react';
import { IconButton, type IconButtonProps } from './IconButton';

type RowMenuButtonProps = Pick<IconButtonProps, 'label' | 'onPress' | 'style'>;

/** Opens the menu of a row or a card. */
export function RowMenuButton(props: RowMenuButtonProps): ReactElement {
    return <IconButton icon="ellipsis-vertical" iconSize={18} color="textSecondary" {...props} />;
}
