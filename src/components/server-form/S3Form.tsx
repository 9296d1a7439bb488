import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createS3FormSchema, getS3FormValues } from '@/services/sources/s3/s3Form';
import type { SourceAccount } from '@/types/source';
import { S3AddressFields } from './S3AddressFields';
import { ServerField } from './ServerField';
import { ServerForm } from './ServerForm';

const EXAMPLE_PREFIX = 'videos/';

export function S3Form({ account }: { account: SourceAccount | null }): ReactElement {
    const { t } = useTranslation();
    const config = account?.config?.provider === 's3' ? account.config : null;
    const hasStoredSecret = config !== null && account?.status !== 'disconnected';
    const defaultValues = getS3FormValues(config);
    return (
        <ServerForm
            account={account}
            schema={createS3FormSchema(hasStoredSecret ? config : null)}
            defaultValues={defaultValues}
            renderFields={(submitForm) => (
                <>
                    <S3AddressFields initialPreset={defaultValues.preset} />
                    <ServerField name="bucket" nextName="accessKeyId" />
                    <ServerField name="accessKeyId" nextName="secretKey" />
                    <ServerField
                        name="secretKey"
                        nextName="prefix"
                        isSecret
                        placeholder={hasStoredSecret ? t('serverForm.unchangedSecret') : ''}
                    />
                    <ServerField
                        name="prefix"
                        placeholder={EXAMPLE_PREFIX}
                        onSubmitEditing={submitForm}
                    />
                </>
            )}
        />
    );
}
