import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps {
    title: string;
    message: string;
    /** An icon's name, or artwork. */
    illustration: IconName | ReactElement;
    action?: ButtonProps;
    /** Shown below the action. */
    children?: ReactNode;
}

/** Fills the rest of a screen that has no content, whether it is empty or has failed. */
export function EmptyState({
    title,
    message,
    illustration,
    action,
    children,
}: EmptyStateProps): ReactElement {
    const { tw } = useTheme();
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw`grow items-center justify-center gap-5 px-8 pb-16 pt-6`}>
            {typeof illustration === 'string' ? <IconCircle icon={illustration} /> : illustration}
            <View style={tw`max-w-80 gap-2`}>
                <Text role="heading" variant="title" isCentered>
                    {title}
                </Text>
                <Text color="textSecondary" isCentered>
                    {message}
                </Text>
            </View>
            {action && <Button style={tw`min-w-36`} {...action} />}
            {children}
        </ScrollView>
    );
}
