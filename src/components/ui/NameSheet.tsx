import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { MAX_NAME_LENGTH, nameSchema } from '@/types/name';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface NameFormProps {
    fieldLabel: string;
    submitLabel: string;
    initialName?: string;
    /** Receives a trimmed name of 1 to `MAX_NAME_LENGTH` characters, after the sheet has closed. */
    onSubmit: (name: string) => void;
    onClose: () => void;
}

interface NameSheetProps extends NameFormProps {
    isVisible: boolean;
    title: string;
}

/** Asks for the name of a playlist or a source. */
export function NameSheet({ isVisible, title, ...props }: NameSheetProps): ReactElement {
    return (
        <Sheet isVisible={isVisible} title={title} onClose={props.onClose}>
            <NameForm key={props.initialName} {...props} />
        </Sheet>
    );
}

function NameForm({
    fieldLabel,
    submitLabel,
    initialName = '',
    onSubmit,
    onClose,
}: NameFormProps): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const [text, setText] = useState(initialName);
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const result = nameSchema.safeParse(text);
    const error =
        result.error?.issues[0]?.code === 'too_small'
            ? t('common.nameRequired')
            : t('common.nameTooLong', { maxLength: MAX_NAME_LENGTH });

    function submitName(): void {
        setHasSubmitted(true);
        if (!result.success) return;
        onClose();
        onSubmit(result.data);
    }

    return (
        <View style={tw`gap-4 px-5 pt-1`}>
            <TextField
                autoFocus
                selectTextOnFocus
                label={fieldLabel}
                value={text}
                error={hasSubmitted && !result.success ? error : undefined}
                returnKeyType="done"
                onChangeText={setText}
                onSubmitEditing={submitName}
            />
            <Button variant="inverse" size="form" label={submitLabel} onPress={submitName} />
        </View>
    );
}
