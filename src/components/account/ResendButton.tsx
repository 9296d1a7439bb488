import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSyncErrorMessage } from '@/hooks/account/useSyncErrorMessage';
import { useFeedback } from '@/hooks/useFeedback';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { CODE_RESEND_DELAY_MS } from '@/services/sync/SyncSession';
import type { CodeRequest } from '@/stores/syncActivityStore';
import { formatTimecode } from '@/utils/formatTimecode';

const SECOND_MS = 1000;

/** A countdown, and then the button that requests another code. */
export function ResendButton({ email, requestedAt }: CodeRequest): ReactElement {
    const { t } = useTranslation();
    const { tw } = useTheme();
    const { sync } = useServices();
    const { showToast } = useFeedback();
    const getErrorMessage = useSyncErrorMessage();
    const elapsedMs = Math.max(0, useNow(SECOND_MS) - requestedAt);
    const remainingMs = Math.ceil((CODE_RESEND_DELAY_MS - elapsedMs) / SECOND_MS) * SECOND_MS;
    const request = useMutation({
        mutationFn: () => sync.requestCode(email),
        onSuccess: () => showToast({ message: t('account.code.resent'), tone: 'success' }),
    });
    return (
        <View style={tw`min-h-11 items-center justify-center`}>
            {remainingMs > 0 ? (
                <Text variant="secondary" color="textSecondary" isCentered isTabular>
                    {t('account.code.resendIn', { time: formatTimecode(remainingMs) })}
                </Text>
            ) : (
                <Button
                    variant="plain"
                    size="small"
                    label={t('account.code.resend')}
                    isLoading={request.isPending}
                    onPress={() => request.mutate()}
                />
            )}
            {request.error && (
                <Text role="alert" aria-live="polite" variant="secondary" color="danger" isCentered>
                    {getErrorMessage(request.error)}
                </Text>
            )}
        </View>
    );
}
