import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { SourcesScreen } from '@/components/sources/SourcesScreen';

/** `?add=1` opens the provider picker. */
export default function SourcesRoute(): ReactElement {
    const router = useRouter();
    const { add } = useLocalSearchParams<{ add?: string }>();
    return (
        <SourcesScreen
            isPickerVisible={add === '1'}
            onPickerVisibilityChange={(isVisible) =>
                router.setParams({ add: isVisible ? '1' : undefined })
            }
        />
    );
}
