import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { z } from 'zod';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormLayout } from '@/components/ui/FormLayout';
import { navigateBack } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useOpenDirectory } from '@/hooks/browser/useOpenDirectory';
import { useConnectServer } from '@/hooks/serverForm/useConnectServer';
import { useFormExit } from '@/hooks/serverForm/useFormExit';
import { useAccount } from '@/hooks/useAccounts';
import { useFeedback } from '@/hooks/useFeedback';
import { useTheme } from '@/hooks/useTheme';
import { describeConnectFailure } from '@/services/sources/serverConnection/describeConnectFailure';
import type { ServerSubmission } from '@/services/sources/serverConnection/formFields';
import { getServerUrl } from '@/services/sources/serverConnection/serverAddress';
import type { SourceAccount } from '@/types/source';
import { CONNECTION_ERROR_TYPE } from './ServerField';

type FormValues = Record<string, string>;

interface ServerFormProps {
    /** Null when the form adds an account. */
    account: SourceAccount | null;
    schema: z.ZodType<ServerSubmission, FormValues>;
    defaultValues: FormValues;
    renderFields: (submitForm: () => void) => ReactNode;
}

/** Validates, tests and saves a WebDAV or S3 connection, and shows why when that fails. */
export function ServerForm({
    account,
    schema,
    defaultValues,
    renderFields,
}: ServerFormProps): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { showToast } = useFeedback();
    const form = useForm<FormValues, unknown, ServerSubmission>({
        defaultValues,
        resolver: zodResolver(schema),
    });
    const { isDirty, isSubmitting } = useFormState({ control: form.control });
    const [failure, setFailure] = useState<{ message?: string; duplicateId?: string }>({});
    const duplicate = useAccount(failure.duplicateId ?? '');
    const connectServer = useConnectServer(account);
    const exitForm = useFormExit(isDirty);
    const openDirectory = useOpenDirectory();

    function openAccount(accountId: string): void {
        exitForm(() => {
            navigateBack();
            openDirectory({ accountId, breadcrumbs: [] });
        });
    }

    async function saveConnection(submission: ServerSubmission): Promise<void> {
        Keyboard.dismiss();
        try {
            const outcome = await connectServer(submission);
            if (outcome.status === 'duplicate') {
                setFailure({ duplicateId: outcome.accountId });
            } else if (outcome.status === 'saved' && account) {
                showToast({ message: t('serverForm.saved') });
                exitForm(navigateBack);
            } else if (outcome.status === 'saved') {
                openAccount(outcome.accountId);
            }
        } catch (error) {
            const { messageKey, field } = describeConnectFailure(error, submission.config);
            const message = t(messageKey, { source: getServerUrl(submission.config).host });
            if (field) {
                form.setError(
                    field,
                    { type: CONNECTION_ERROR_TYPE, message },
                    { shouldFocus: true },
                );
            } else {
                setFailure({ message });
            }
        }
    }

    function submitForm(): void {
        if (isSubmitting) return;
        setFailure({});
        void form.handleSubmit(saveConnection)();
    }

    const footer = (
        <>
            {failure.message && <Banner tone="danger" message={failure.message} />}
            {duplicate && (
                <Banner
                    tone="neutral"
                    icon="information-circle"
                    message={t('serverForm.failures.duplicate', { label: duplicate.label })}
                    action={{
                        label: t('serverForm.openSource'),
                        onPress: () => openAccount(duplicate.id),
                    }}
                />
            )}
            <Button
                variant="inverse"
                size="form"
                label={isSubmitting ? t('serverForm.connecting') : t('common.save')}
                isLoading={isSubmitting}
                onPress={submitForm}
            />
        </>
    );

    return (
        <FormProvider {...form}>
            <FormLayout footer={footer}>
                {renderFields(submitForm)}
                <View style={tw`flex-row items-center gap-1.5`}>
                    <Icon name="lock-closed" size={13} color="textSecondary" />
                    <Text variant="metadata" color="textSecondary" style={tw`flex-1`}>
                        {t('serverForm.privacyNote')}
                    </Text>
                </View>
            </FormLayout>
        </FormProvider>
    );
}
