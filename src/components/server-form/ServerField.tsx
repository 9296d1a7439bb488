import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { S3TextField } from '@/services/sources/s3/s3Form';
import type { FieldErrorCode } from '@/services/sources/serverConnection/formFields';
import type { WebDavFormValues } from '@/services/sources/webdav/webDavForm';

/** Marks an error whose message is already translated. A schema's message is a `FieldErrorCode`. */
export const CONNECTION_ERROR_TYPE = 'connection';

type FieldName = keyof WebDavFormValues | S3TextField;

interface ServerFieldProps extends Omit<TextFieldProps, 'label'> {
    name: FieldName;
    /** The field that the keyboard's return key moves to. */
    nextName?: FieldName;
}

export function ServerField({ name, nextName, ...props }: ServerFieldProps): ReactElement {
    const { t } = useTranslation();
    const { setFocus } = useFormContext();
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController<Record<FieldName, string>>({ name });
    const errorMessage =
        error && error.type !== CONNECTION_ERROR_TYPE
            ? t(`serverForm.fieldErrors.${error.message as FieldErrorCode}`)
            : error?.message;
    return (
        <TextField
            ref={ref}
            isVerbatim
            label={t(`serverForm.${name}`)}
            value={value}
            error={errorMessage}
            returnKeyType={nextName ? 'next' : 'go'}
            submitBehavior="submit"
            onChangeText={onChange}
            onBlur={onBlur}
            onSubmitEditing={nextName && (() => setFocus(nextName))}
            {...props}
        />
    );
}
