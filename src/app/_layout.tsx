import { Stack, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { AppProviders } from '@/components/shell/AppProviders';
import { FailureScreen } from '@/components/shell/FailureScreen';
import { useDeviceSetting, usePreferences } from '@/hooks/useSettings';

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
    return <FailureScreen failure="crash" language={usePreferences().language} onRetry={retry} />;
}

export default function RootLayout(): ReactElement {
    const hasCompletedOnboarding = useDeviceSetting('hasCompletedOnboarding');
    const isMotionReduced = useReducedMotion();
    return (
        <AppProviders>
            <Stack
                screenOptions={{
                    headerShown: false,
                    animation: isMotionReduced ? 'none' : 'default',
                }}>
                <Stack.Protected guard={hasCompletedOnboarding}>
                    <Stack.Screen name="(tabs)" />
                    <Stack.Screen name="account" />
                    <Stack.Screen name="connect/s3" />
                    <Stack.Screen name="connect/webdav" />
                    {/* Not a native modal, which would cover the sheets and toasts. */}
                    <Stack.Screen
                        name="player"
                        options={{
                            animation: isMotionReduced ? 'none' : 'slide_from_bottom',
                            gestureEnabled: false,
                        }}
                    />
                </Stack.Protected>
                <Stack.Protected guard={!hasCompletedOnboarding}>
                    <Stack.Screen name="onboarding" />
                </Stack.Protected>
            </Stack>
        </AppProviders>
    );
}
