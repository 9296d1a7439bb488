import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTextLayout } from '@/hooks/useTextLayout';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tones';

interface BannerProps {
    message: string;
    tone: Tone;
    icon?: IconName;
    action?: { label: string; onPress: () => void };
    style?: StyleProp<ViewStyle>;
}

export function Banner({
    message,
    tone,
    icon = 'alert-circle',
    action,
    style,
}: BannerProps): ReactElement {
    const { tw, colors } = useTheme();
    const { isTextLarge } = useTextLayout();
    const { tint, content } = TONE_COLORS[tone];
    useAnnouncement(tone === 'danger' ? message : undefined);
    return (
        <View
            style={[
                tw`min-h-11 flex-row flex-wrap items-center gap-x-2.5 rounded-xl px-3`,
                { backgroundColor: colors[tint] },
                style,
            ]}>
            <Icon name={icon} size={18} color={content} />
            <Text
                role="alert"
                aria-live={tone === 'danger' ? 'off' : 'polite'}
                variant="secondary"
                style={tw`flex-1 py-2.5`}>
                {message}
            </Text>
            {action && (
                <Pressable
                    onPress={action.onPress}
                    style={tw.style(
                        'min-h-11 min-w-11 justify-center',
                        isTextLarge ? '-mt-2 w-full items-end pb-2' : 'max-w-[40%] items-center',
                    )}>
                    <Text
                        variant="secondary"
                        weight="semibold"
                        color={tone === 'neutral' ? 'textPrimary' : content}
                        isCentered>
                        {action.label}
                    </Text>
                </Pressable>
            )}
        </View>
    );
}
