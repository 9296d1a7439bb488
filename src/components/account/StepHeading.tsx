import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';

interface StepHeadingProps {
    icon: IconName;
    title: string;
    /** The sentence below the title. */
    children: ReactNode;
}

/** The top of each sign-in step. */
export function StepHeading({ icon, title, children }: StepHeadingProps): ReactElement {
    const { tw } = useTheme();
    return (
        <View style={tw`items-center gap-5 pb-2 pt-4`}>
            <IconCircle icon={icon} tone="accent" />
            <View style={tw`w-full max-w-80 gap-2`}>
                <Text role="heading" variant="title" isCentered>
                    {title}
                </Text>
                <Text color="textSecondary" isCentered>
                    {children}
                </Text>
            </View>
        </View>
    );
}
