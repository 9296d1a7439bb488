import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PortalHost } from '@/components/ui/Portal';
import { FeedbackContext } from '@/hooks/useFeedback';
import { useDeviceSetting, usePreferences } from '@/hooks/useSettings';
import { ThemeContext, THEMES } from '@/hooks/useTheme';
import { createFeedbackStore } from '@/stores/feedbackStore';
import { DialogHost } from './DialogHost';
import { Localization } from './Localization';
import { ToastHost } from './ToastHost';

function createQueryClient(): QueryClient {
    // Services own the retry and offline rules.
    const options = { retry: false, networkMode: 'always' } as const;
    return new QueryClient({
        defaultOptions: {
            queries: { ...options, refetchOnWindowFocus: false },
            mutations: options,
        },
    });
}

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
    const [queryClient] = useState(createQueryClient);
    const [feedbackStore] = useState(createFeedbackStore);
    const { language } = usePreferences();
    const appearance = useDeviceSetting('appearance');
    const deviceScheme = useColorScheme();
    const isDark = (appearance === 'system' ? deviceScheme : appearance) === 'dark';
    const theme = isDark ? THEMES.dark : THEMES.light;
    const navigationTheme = isDark ? DarkTheme : DefaultTheme;
    const navigationColors = { ...navigationTheme.colors, background: theme.colors.background };

    return (
        <GestureHandlerRootView style={theme.tw`flex-1 bg-background`}>
            <KeyboardProvider>
                <ThemeContext value={theme}>
                    <NavigationThemeProvider
                        value={{ ...navigationTheme, colors: navigationColors }}>
                        <QueryClientProvider client={queryClient}>
                            <FeedbackContext value={feedbackStore}>
                                <Localization language={language}>
                                    <StatusBar style={isDark ? 'light' : 'dark'} />
                                    <PortalHost>
                                        {children}
                                        <ToastHost />
                                        <DialogHost />
                                    </PortalHost>
                                </Localization>
                            </FeedbackContext>
                        </QueryClientProvider>
                    </NavigationThemeProvider>
                </ThemeContext>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}
