import Feather from '@expo/vector-icons/Feather';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MiniPlayer } from '@/components/player/MiniPlayer';
import { BottomBar } from '@/components/ui/BottomBar';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useIsRtl } from '@/hooks/useLanguage';
import { useFeedback } from '@/hooks/useFeedback';
import { useTheme } from '@/hooks/useTheme';
import { StorageBanner } from './StorageBanner';

export const TABS = [
    { routeName: 'index', labelKey: 'common.tabs.library', icon: 'film' },
    { routeName: 'sources', labelKey: 'common.tabs.sources', icon: 'cloud' },
    { routeName: 'playlists', labelKey: 'common.tabs.playlists', icon: 'list' },
    { routeName: 'downloads', labelKey: 'common.tabs.downloads', icon: 'download' },
    { routeName: 'settings', labelKey: 'common.tabs.settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
    const { tw, colors } = useTheme();
    const { t } = useTranslation();
    const isRtl = useIsRtl();
    const { dismissToast } = useFeedback();
    const focusedRouteName = state.routes[state.index]?.name;

    function selectTab(routeName: string): void {
        dismissToast();
        const target = state.routes.find((route) => route.name === routeName)?.key;
        // On this event the focused tab's stack returns to its first screen.
        navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
        if (routeName !== focusedRouteName) navigation.navigate(routeName);
    }

    return (
        <BottomBar style={{ marginBottom: insets.bottom }}>
            <StorageBanner />
            <MiniPlayer />
            <View role="tablist" style={tw`flex-row border-t border-border`}>
                {TABS.map(({ routeName, labelKey, icon }) => {
                    const isSelected = routeName === focusedRouteName;
                    const color = isSelected ? 'textPrimary' : 'textSecondary';
                    return (
                        <Pressable
                            key={routeName}
                            role="tab"
                            aria-selected={isSelected}
                            aria-label={t(labelKey)}
                            onPress={() => selectTab(routeName)}
                            style={tw`min-h-14 min-w-11 shrink grow items-center justify-center gap-1 px-0.5 py-1.5`}>
                            <Feather
                                aria-hidden
                                name={icon}
                                size={24}
                                color={colors[color]}
                                style={isRtl && icon === 'list' && { transform: [{ scaleX: -1 }] }}
                            />
                            <Text
                                variant="badge"
                                weight={isSelected ? 'semibold' : 'medium'}
                                color={color}
                                numberOfLines={1}
                                isCentered>
                                {t(labelKey)}
                            </Text>
                        </Pressable>
                    );
                })}
            </View>
        </BottomBar>
    );
}
