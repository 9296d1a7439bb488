import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** The stack inside a tab. Each screen draws its own header. */
export function TabStack(): ReactElement {
    return <Stack screenOptions={{ headerShown: false }} />;
}
