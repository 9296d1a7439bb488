import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

/** The list adds `children` and `style` when it mounts the control. */
interface PullToRefreshProps extends Pick<RefreshControlProps, 'children' | 'style'> {
    onRefresh: () => Promise<void>;
}

/** A list's `refreshControl`. It spins until `onRefresh` settles. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps): ReactElement {
    const { colors } = useTheme();
    const [isRefreshing, setIsRefreshing] = useState(false);
    return (
        <RefreshControl
            {...props}
            refreshing={isRefreshing}
            onRefresh={() => {
                setIsRefreshing(true);
                void onRefresh().finally(() => setIsRefreshing(false));
            }}
            tintColor={colors.accentText}
            colors={[colors.accentText]}
            progressBackgroundColor={colors.surface}
        />
    );
}
