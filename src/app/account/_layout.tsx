import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSessionState } from '@/hooks/account/useSyncState';

export const unstable_settings = { anchor: 'index' };

/** A sign-in removes its steps from the history, which leaves the Account screen. */
export default function AccountLayout(): ReactElement {
    const sessionState = useSessionState();
    const animation = useReducedMotion() ? 'none' : 'default';
    return (
        <Stack screenOptions={{ headerShown: false, animation }}>
            <Stack.Screen name="index" />
            <Stack.Protected guard={sessionState === 'signedOut'}>
                <Stack.Screen name="email" />
                <Stack.Screen name="code" />
            </Stack.Protected>
        </Stack>
    );
}
