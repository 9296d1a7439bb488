import { use, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { FeedbackContext } from '@/hooks/useFeedback';
import { useTheme } from '@/hooks/useTheme';
import type { Dialog } from '@/stores/feedbackStore';

export function DialogHost(): ReactElement {
    const store = use(FeedbackContext);
    const dialog = useStore(store, (state) => state.dialog);

    function closeDialog(choice: unknown): void {
        store.setState({ dialog: null });
        dialog?.resolve(choice);
    }

    return (
        <Overlay
            isVisible={dialog !== null}
            onClose={() => closeDialog(null)}
            renderContent={(progress) =>
                dialog && <DialogCard dialog={dialog} progress={progress} onChoose={closeDialog} />
            }
        />
    );
}

interface DialogCardProps {
    dialog: Dialog<unknown>;
    progress: SharedValue<number>;
    onChoose: (choice: unknown) => void;
}

function DialogCard({ dialog, progress, onChoose }: DialogCardProps): ReactElement {
    const { tw } = useTheme();
    const insets = useSafeAreaInsets();
    useAnnouncement(dialog.title);
    const cardStyle = useAnimatedStyle(() => ({
        opacity: progress.get(),
        transform: [{ scale: 0.95 + 0.05 * progress.get() }],
    }));
    return (
        <View
            pointerEvents="box-none"
            style={[
                tw`flex-1 items-center justify-center p-4`,
                { marginTop: insets.top, marginBottom: insets.bottom },
            ]}>
            <Animated.View
                role="alertdialog"
                aria-modal
                aria-label={dialog.title}
                onAccessibilityEscape={() => onChoose(null)}
                style={[
                    tw`w-full max-w-86 shrink overflow-hidden rounded-[20px] border border-border bg-surface`,
                    cardStyle,
                ]}>
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={tw`gap-2 p-5`}>
                    <Text role="heading" variant="header">
                        {dialog.title}
                    </Text>
                    {dialog.details?.map((detail) => (
                        <View key={detail} style={tw`flex-row gap-2`}>
                            <Text aria-hidden color="textSecondary">
                                •
                            </Text>
                            <Text color="textSecondary" style={tw`flex-1`}>
                                {detail}
                            </Text>
                        </View>
                    ))}
                    {dialog.message !== undefined && (
                        <Text color="textSecondary">{dialog.message}</Text>
                    )}
                    <View style={tw`gap-2 pt-3`}>
                        {dialog.actions.map(({ label, choice, isDestructive }) => (
                            <Button
                                key={label}
                                label={label}
                                variant={isDestructive ? 'accent' : 'inverse'}
                                onPress={() => onChoose(choice)}
                            />
                        ))}
                        <Button
                            label={dialog.dismissLabel}
                            variant="fill"
                            onPress={() => onChoose(null)}
                        />
                    </View>
                </ScrollView>
            </Animated.View>
        </View>
    );
}
