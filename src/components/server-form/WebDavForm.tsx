import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createWebDavFormSchema, getWebDavFormValues } from '@/services/sources/webdav/webDavForm';
import type { SourceAccount } from '@/types/source';
import { ServerField } from './ServerField';
import { ServerForm } from './ServerForm';

const EXAMPLE_URL = 'https://nas.example.com/dav/';

export function WebDavForm({ account }: { account: SourceAccount | null }): ReactElement {
    const { t } = useTranslation();
    const config = account?.config?.provider === 'webdav' ? account.config : null;
    const hasStoredPassword = Boolean(config?.username) && account?.status !== 'disconnected';
    return (
        <ServerForm
            account={account}
            schema={createWebDavFormSchema(hasStoredPassword ? config : null)}
            defaultValues={getWebDavFormValues(config)}
            renderFields={(submitForm) => (
                <>
                    <ServerField
                        name="url"
                        nextName="username"
                        inputMode="url"
                        placeholder={EXAMPLE_URL}
                        hint={t('serverForm.urlHint')}
                    />
                    <ServerField name="username" nextName="password" autoComplete="username" />
                    <ServerField
                        name="password"
                        isSecret
                        autoComplete="current-password"
                        placeholder={hasStoredPassword ? t('serverForm.unchangedSecret') : ''}
                        hint={t('serverForm.passwordHint')}
                        onSubmitEditing={submitForm}
                    />
                </>
            )}
        />
    );
}
