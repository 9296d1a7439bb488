import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Banner } from '@/components/ui/Banner';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCodeVerification } from '@/hooks/account/useCodeVerification';
import { useSyncErrorMessage } from '@/hooks/account/useSyncErrorMessage';
import { useTheme } from '@/hooks/useTheme';
import { CODE_LENGTH } from '@/services/sync/signInInput';
import { hasErrorCode } from '@/services/sync/SyncError';
import type { CodeRequest } from '@/stores/syncActivityStore';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { StepHeading } from './StepHeading';

/** Keeps the error and the countdown above the keyboard. */
const KEYBOARD_CLEARANCE = 140;

export function CodeScreen({ email, requestedAt }: CodeRequest): ReactElement {
    const { t } = useTranslation();
    const { tw, colors } = useTheme();
    const getErrorMessage = useSyncErrorMessage();
    const [code, setCode] = useState('');
    const verification = useCodeVerification(email);
    const isWrongCode = hasErrorCode(verification.error, 'invalid_code');

    function submitCode(completeCode: string): void {
        verification.mutate(completeCode, {
            onError(error) {
                if (hasErrorCode(error, 'invalid_code')) setCode('');
            },
        });
    }

    function handleChangeCode(newCode: string): void {
        // The input stays editable meanwhile, because disabling it would close the keyboard.
        if (verification.isPending || newCode === code) return;
        setCode(newCode);
        if (newCode.length === CODE_LENGTH) submitCode(newCode);
        else verification.reset();
    }

    return (
        <Screen hasBottomInset>
            <StackHeader />
            <KeyboardAwareScrollView
                bottomOffset={KEYBOARD_CLEARANCE}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={tw`gap-4 px-5 pb-6 pt-1`}>
                <StepHeading icon="mail-outline" title={t('account.code.title')}>
                    {t('account.code.sentTo')}
                    {'\n'}
                    <Text weight="semibold" isCentered>
                        {email}
                    </Text>
                </StepHeading>
                <CodeInput code={code} hasError={isWrongCode} onChangeCode={handleChangeCode} />
                {verification.error && (
                    <Banner
                        tone="danger"
                        message={getErrorMessage(verification.error)}
                        action={
                            isWrongCode
                                ? undefined
                                : { label: t('common.retry'), onPress: () => submitCode(code) }
                        }
                    />
                )}
                {verification.isPending ? (
                    <View style={tw`min-h-11 flex-row items-center justify-center gap-2`}>
                        <ActivityIndicator aria-hidden color={colors.textSecondary} />
                        <Text aria-live="polite" variant="secondary" color="textSecondary">
                            {t('account.code.checking')}
                        </Text>
                    </View>
                ) : (
                    <ResendButton email={email} requestedAt={requestedAt} />
                )}
                <Text
                    variant="secondary"
                    color="textSecondary"
                    isCentered
                    style={tw`rounded-xl bg-fill p-3`}>
                    {t('account.code.expiryNote')}
                </Text>
            </KeyboardAwareScrollView>
        </Screen>
    );
}
