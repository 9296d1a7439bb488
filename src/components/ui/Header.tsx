import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The large title of a tab. `children` are its trailing actions. */
export function PageHeader({
    title,
    children,
}: {
    title: string;
    children?: ReactNode;
}): ReactElement {
    const { tw } = useTheme();
    return (
        <View
            style={tw`flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-4 pb-2.5 pt-3`}>
            <Text role="heading" variant="pageTitle" style={tw`shrink py-0.5`}>
                {title}
            </Text>
            {children && <View style={tw`flex-row items-center`}>{children}</View>}
        </View>
    );
}

/** A deep link leaves no history, so the way back is then the Library. */
export function navigateBack(): void {
    if (router.canGoBack()) router.back();
    else router.replace('/');
}

interface StackHeaderProps {
    title?: string;
    onBack?: () => void;
    /** Trailing actions. */
    children?: ReactNode;
}

export function StackHeader({
    title,
    onBack = navigateBack,
    children,
}: StackHeaderProps): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    return (
        <View style={tw`min-h-14 flex-row items-center gap-1 px-1`}>
            <IconButton
                icon="chevron-back"
                iconSize={26}
                label={t('common.back')}
                onPress={onBack}
            />
            <View style={tw`flex-1`}>
                {title !== undefined && (
                    <Text role="heading" variant="header" numberOfLines={1}>
                        {title}
                    </Text>
                )}
            </View>
            {children}
        </View>
    );
}
