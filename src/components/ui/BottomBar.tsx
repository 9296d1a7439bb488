import { omit } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { use, useEffect, useId, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { FeedbackContext } from '@/hooks/useFeedback';

/** A bar above the bottom safe area. Toasts appear above all the bars of the focused screen. */
export function BottomBar(props: Omit<ViewProps, 'onLayout'>): ReactElement {
    const store = use(FeedbackContext);
    const id = useId();
    const isFocused = useIsFocused();
    const [height, setHeight] = useState(0);

    useEffect(() => {
        if (!isFocused) return;
        store.setState(({ barHeights }) => ({ barHeights: { ...barHeights, [id]: height } }));
        return () => store.setState(({ barHeights }) => ({ barHeights: omit(barHeights, [id]) }));
    }, [store, id, isFocused, height]);

    return <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} {...props} />;
}
