import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useSessionState, useSyncMeta } from '@/hooks/account/useSyncState';
import { useSyncSummary } from '@/hooks/account/useSyncSummary';
import { useTheme } from '@/hooks/useTheme';
import { joinDetails } from '@/utils/text';
import { Avatar } from './Avatar';
import { SyncStatusIcon } from './SyncStatusIcon';

/** The top card of Settings. It brings its own side margins. */
export function AccountCard(): ReactElement {
    return useSessionState() === 'signedIn' ? <SignedInCard /> : <SignedOutCard />;
}

function SignedInCard(): ReactElement {
    const { t } = useTranslation();
    const displayName = useSyncMeta('displayName') ?? '';
    const { status, statusLabel, lastSyncAge, pendingLabel, details } = useSyncSummary();

    /** The states of a normal sync take one line, so that the page does not jump after an edit. */
    function getText(): Pick<CardLayoutProps, 'message' | 'details'> {
        if (status === 'synced' && lastSyncAge !== null) {
            return { message: t('account.status.syncedAgo', { age: lastSyncAge }) };
        }
        if (status === 'pending') return { message: pendingLabel ?? statusLabel };
        if (status === 'syncing') return { message: joinDetails(statusLabel, pendingLabel) };
        return { message: statusLabel, details };
    }

    return (
        <CardLayout
            leading={<Avatar name={displayName} />}
            title={displayName}
            messageIcon={<SyncStatusIcon status={status} size={16} />}
            {...getText()}
        />
    );
}

function SignedOutCard(): ReactElement {
    const { t } = useTranslation();
    const { tw } = useTheme();
    const isAvailable = useSessionState() !== 'unavailable';
    const messageKey = useSyncMeta('hasSessionExpired') ? 'sessionExpired' : 'signedOutMessage';
    return (
        <CardLayout
            leading={
                <View style={tw`h-12 w-12 items-center justify-center rounded-full bg-fill`}>
                    <Icon
                        name={isAvailable ? 'person' : 'cloud-offline-outline'}
                        color="textSecondary"
                    />
                </View>
            }
            title={t(`account.card.${isAvailable ? 'signedOutTitle' : 'unavailableTitle'}`)}
            message={t(`account.card.${isAvailable ? messageKey : 'unavailableMessage'}`)}
        />
    );
}

interface CardLayoutProps {
    leading: ReactElement;
    title: string;
    messageIcon?: ReactElement;
    message: string;
    details?: string;
}

function CardLayout({
    leading,
    title,
    messageIcon,
    message,
    details = '',
}: CardLayoutProps): ReactElement {
    const { t } = useTranslation();
    const { tw } = useTheme();
    return (
        <Pressable
            aria-label={joinDetails(t('account.title'), title, message, details)}
            onPress={() => router.navigate('/account')}
            style={tw`mx-4 flex-row items-center gap-3 rounded-xl bg-surface p-3.5`}>
            {leading}
            <View style={tw`flex-1`}>
                <Text weight="semibold" numberOfLines={2}>
                    {title}
                </Text>
                <View style={tw`flex-row items-center gap-1`}>
                    {messageIcon}
                    <Text variant="secondary" color="textSecondary" style={tw`flex-1`}>
                        {message}
                    </Text>
                </View>
                {details !== '' && (
                    <Text variant="metadata" color="textSecondary" style={tw`pt-0.5`}>
                        {details}
                    </Text>
                )}
            </View>
            <Icon name="chevron-forward" size={18} color="textSecondary" />
        </Pressable>
    );
}
