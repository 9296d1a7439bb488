import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormLayout } from '@/components/ui/FormLayout';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useSyncErrorMessage } from '@/hooks/account/useSyncErrorMessage';
import { useServices } from '@/hooks/useServices';
import { emailSchema } from '@/services/sync/signInInput';
import { hasErrorCode } from '@/services/sync/SyncError';
import { StepHeading } from './StepHeading';

const resolver = zodResolver(z.object({ email: emailSchema }));

export function EmailScreen(): ReactElement {
    const { t } = useTranslation();
    const { sync } = useServices();
    const getErrorMessage = useSyncErrorMessage();
    const { control, handleSubmit } = useForm({ resolver, defaultValues: { email: '' } });
    const { field, fieldState } = useController({ control, name: 'email' });
    const request = useMutation({ mutationFn: (email: string) => sync.requestCode(email) });
    const isRefusedAddress = hasErrorCode(request.error, 'validation_failed');

    const submitEmail = handleSubmit(({ email }) => {
        if (request.isPending) return;
        request.mutate(email, { onSuccess: () => router.navigate('/account/code') });
    });

    return (
        <Screen>
            <StackHeader />
            <FormLayout
                footer={
                    <>
                        {request.error && !isRefusedAddress && (
                            <Banner tone="danger" message={getErrorMessage(request.error)} />
                        )}
                        <Button
                            size="large"
                            label={t('account.email.submit')}
                            isLoading={request.isPending}
                            onPress={submitEmail}
                        />
                    </>
                }>
                <StepHeading icon="at" title={t('account.email.title')}>
                    {t('account.email.message')}
                </StepHeading>
                <TextField
                    isVerbatim
                    autoFocus
                    label={t('account.email.label')}
                    placeholder={t('account.email.placeholder')}
                    hint={t('account.email.hint')}
                    error={
                        fieldState.invalid || isRefusedAddress
                            ? t('account.email.invalid')
                            : undefined
                    }
                    inputMode="email"
                    autoComplete="email"
                    returnKeyType="send"
                    value={field.value}
                    onChangeText={(text) => {
                        if (request.isError) request.reset();
                        field.onChange(text);
                    }}
                    onSubmitEditing={() => void submitEmail()}
                />
            </FormLayout>
        </Screen>
    );
}
